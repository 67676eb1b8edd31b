import { z } from 'zod';

import { evaluatedEventSchema } from '../schemas/event';
import { countSchema, idSchema, timestampSchema } from '../schemas/primitives';
import { SECOND_MS } from '../time';

/** The WebSocket on which a manager's phone receives alerts, as JSON text. */
export const PUSH_SOCKET_PATH = '/push';

/** React Native hides protocol pings, so the heartbeat is a JSON message. */
export const PUSH_HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;

export const MAX_DELIVERIES_PER_MESSAGE = 500;

export const PUSH_CLOSE_CODES = {
  invalidMessage: 4400,
  /** The session is unknown or has ended. */
  unauthenticated: 4401,
  /** The user is not one who receives alerts. */
  forbidden: 4403,
} as const;

/** A random value that identifies one installation of the app. */
export const pushTokenSchema = z.string().regex(/^[\w-]{16,128}$/);

/** One alert for one phone. */
export const alertDeliverySchema = z.object({
  id: idSchema,
  alertId: idSchema,
  incidentId: idSchema,
  tagId: idSchema,
  deviceId: z.string(),
  tagName: z.string(),
  /** Only `updated`, a further alert of a known incident, is silent. */
  kind: z.enum(['opened', 'reopened', 'updated', 'reminder']),
  /** The incident's worst violation; for `reopened`, the one that reopened it. */
  event: evaluatedEventSchema,
  incidentStartedAt: timestampSchema,
  incidentViolationCount: countSchema,
});
export type AlertDelivery = z.infer<typeof alertDeliverySchema>;

const pushDeliverySchema = z.discriminatedUnion('kind', [
  alertDeliverySchema,
  z.object({ id: idSchema, kind: z.literal('test') }),
]);
export type PushDelivery = z.infer<typeof pushDeliverySchema>;

/** `POST /push/test`: sends a `test` delivery to the caller's own device. */
export const pushTestBodySchema = z.object({ pushToken: pushTokenSchema });

export const pushClientMessageSchema = z.discriminatedUnion('type', [
  // The first message. The session token is not in the URL, which proxies log.
  z.object({
    type: z.literal('register'),
    sessionToken: z.string().max(128),
    pushToken: pushTokenSchema,
  }),
  z.object({
    type: z.literal('receipt'),
    deliveryIds: z.array(idSchema).max(MAX_DELIVERIES_PER_MESSAGE),
  }),
]);
export type PushClientMessage = z.infer<typeof pushClientMessageSchema>;

export const pushServerMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('registered') }),
  z.object({ type: z.literal('heartbeat') }),
  z.object({
    type: z.literal('deliveries'),
    deliveries: z.array(pushDeliverySchema),
  }),
  // Sent once, after the deliveries that were pending at registration.
  z.object({ type: z.literal('synchronized') }),
  // Best effort: a manager has acknowledged this tag's incidents.
  z.object({ type: z.literal('acknowledged'), deviceId: z.string() }),
]);
export type PushServerMessage = z.infer<typeof pushServerMessageSchema>;

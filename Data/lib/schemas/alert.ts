import { z } from 'zod';

import { sensorEventSchema } from './event';
import { countSchema, idSchema, timestampSchema } from './primitives';
import { sensorSchema } from './sensor';

const alertStatusSchema = z.enum(['pending', 'sent', 'failed']);
export type AlertStatus = z.infer<typeof alertStatusSchema>;

/** The violations of one tag and sensor within 15 min of `eventId`. */
export const alertSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  tagId: idSchema,
  incidentId: idSchema,
  sensor: sensorSchema,
  /** The time of the first violation, on which the 15 min window is centred. */
  occurredAt: timestampSchema,
  violationCount: countSchema,
  status: alertStatusSchema,
  /** The time of the first delivery receipt. */
  sentAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type Alert = z.infer<typeof alertSchema>;

/** Consecutive alerts with one cause. */
export const incidentSchema = z.object({
  id: idSchema,
  tagId: idSchema,
  tagName: z.string(),
  sensor: sensorSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  violationCount: countSchema,
  alertCount: countSchema,
  lowestValue: z.number(),
  highestValue: z.number(),
  /** The violation with the largest excess over its threshold. */
  worstEvent: sensorEventSchema,
  /** When its newest alert was created: the sort key of the incident list. */
  lastAlertAt: timestampSchema,
  /** Not acknowledged yet, or reopened since. */
  isOpen: z.boolean(),
  /** The latest one. A reopened incident keeps it. */
  acknowledgement: z
    .object({
      acknowledgedAt: timestampSchema,
      acknowledgedByEmail: z.string(),
      note: z.string(),
    })
    .nullable(),
});
export type Incident = z.infer<typeof incidentSchema>;

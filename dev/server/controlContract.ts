import { z } from 'zod';

import { sensorSchema } from '@haulfinch/data';

export const MAX_ADDED_TAG_COUNT = 500;
export const MAX_EVENT_AGE_MINUTES = 365 * 24 * 60;

/** `POST /tags` */
export const addTagsBodySchema = z.object({
  count: z.int().min(1).max(MAX_ADDED_TAG_COUNT),
});

/** `POST /tags/:deviceId/events` */
export const logEventBodySchema = z.object({
  sensor: sensorSchema,
  value: z.number(),
  ageMinutes: z.number().min(0).max(MAX_EVENT_AGE_MINUTES).default(0),
});
export type LogEventBody = z.input<typeof logEventBodySchema>;

/** `GET /inbox` */
export interface InboxEntry {
  index: number;
  recipient: string;
  subject: string;
  text: string;
  signInCode: string | null;
}

import { z } from 'zod';

import { sensorEventSchema } from '../schemas/event';
import { positionSchema } from '../schemas/location';
import { timestampSchema } from '../schemas/primitives';
import { pageQuerySchema } from './common';

export const MAX_PATH_POINT_COUNT = 500;
export const MAX_VIOLATION_PIN_COUNT = 50;

/** Both ends are inclusive. It is the query of `GET /tags/:id/track`. */
export const timeRangeSchema = z.object({
  from: timestampSchema.optional(),
  to: timestampSchema.optional(),
});
export type TimeRange = z.infer<typeof timeRangeSchema>;

/** `GET /tags/:id/timeline` */
export const timelineQuerySchema = pageQuerySchema.extend({
  ...timeRangeSchema.shape,
  /** Omits the events that are not violations. */
  excludesOrdinaryEvents: z.stringbool().optional(),
});
export type TimelineQuery = z.infer<typeof timelineQuerySchema>;

/** A longer path is downsampled evenly, keeping its first and last position. */
export const trackSchema = z.object({
  /** Oldest first. */
  path: z.array(positionSchema).max(MAX_PATH_POINT_COUNT),
  /** Violations that have a position. */
  violations: z
    .array(sensorEventSchema.extend(positionSchema.shape))
    .max(MAX_VIOLATION_PIN_COUNT),
});
export type Track = z.infer<typeof trackSchema>;

import { z } from 'zod';

import { incidentSchema } from '../schemas/alert';
import {
  eventKeySchema,
  sensorEventSchema,
  tagSeqSchema,
} from '../schemas/event';
import { timestampSchema } from '../schemas/primitives';
import { sensorSchema } from '../schemas/sensor';

export const MAX_CHART_POINT_COUNT = 400;

/**
 * `GET /tags/:id/events/detail`. It takes no event id, because the phone that
 * read the event knows it before the server has assigned one.
 */
export const eventDetailQuerySchema = eventKeySchema.extend({
  tagSeq: z.coerce.number().pipe(tagSeqSchema),
  sensor: sensorSchema,
});
export type EventDetailQuery = z.infer<typeof eventDetailQuerySchema>;

export const eventDetailSchema = z.object({
  event: sensorEventSchema,
  tagName: z.string(),
  readByEmail: z.string(),
  /** Null unless the event is a violation. */
  incident: incidentSchema.nullable(),
});
export type EventDetail = z.infer<typeof eventDetailSchema>;

/** `GET /tags/:id/chart`. Both ends of the range are inclusive. */
export const chartQuerySchema = z.object({
  sensor: sensorSchema,
  from: timestampSchema,
  to: timestampSchema,
});
export type ChartQuery = z.infer<typeof chartQuerySchema>;

const chartPointSchema = z.object({
  occurredAt: timestampSchema,
  value: z.number(),
});
export type ChartPoint = z.infer<typeof chartPointSchema>;

/** Real events, oldest first: all of them, or each time bucket's extremes. */
export const chartSchema = z.object({
  points: z.array(chartPointSchema).max(MAX_CHART_POINT_COUNT),
});
export type Chart = z.infer<typeof chartSchema>;

import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from './location';
import { countSchema, idSchema, timestampSchema } from './primitives';
import { sensorSchema } from './sensor';

/** Firmware counts events in an unsigned 32-bit integer. */
export const tagSeqSchema = z.uint32();

/** Tells an event from one that has the same `tagSeq` after a counter reset. */
export const eventKeySchema = z.object({
  tagSeq: tagSeqSchema,
  occurredAt: timestampSchema,
});
export type EventKey = z.infer<typeof eventKeySchema>;

/** An event as the phone uploads it. */
export const eventInputSchema = eventKeySchema
  .extend({
    sensor: sensorSchema,
    value: z.number(),
    lat: latitudeSchema.nullish(),
    lng: longitudeSchema.nullish(),
  })
  .refine(({ lat, lng }) => (lat == null) === (lng == null), {
    error: 'lat and lng must be given together',
    path: ['lat'],
  });
export type EventInput = z.infer<typeof eventInputSchema>;

/** A sensor value with the thresholds that it was evaluated against. */
export const measurementSchema = z.object({
  sensor: sensorSchema,
  value: z.number(),
  thresholdMin: z.number().nullable(),
  thresholdMax: z.number().nullable(),
  isViolation: z.boolean(),
  occurredAt: timestampSchema,
  /** The tag's clock was wrong, so `occurredAt` is not the real time. */
  hasInvalidClock: z.boolean(),
});
export type Measurement = z.infer<typeof measurementSchema>;

export const evaluatedEventSchema = measurementSchema.extend({
  sequenceEpoch: countSchema,
  tagSeq: tagSeqSchema,
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
});
export type EvaluatedEvent = z.infer<typeof evaluatedEventSchema>;

export const sensorEventSchema = evaluatedEventSchema.extend({
  id: idSchema,
  tagId: idSchema,
  readBy: idSchema,
  forwarded: z.boolean(),
});
export type SensorEvent = z.infer<typeof sensorEventSchema>;

import { z } from 'zod';

import { idSchema, timestampSchema } from './primitives';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const positionSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
});
export type Position = z.infer<typeof positionSchema>;

export const phonePositionSchema = positionSchema.extend({
  accuracyM: z.number().min(0),
  recordedAt: timestampSchema,
});
export type PhonePosition = z.infer<typeof phonePositionSchema>;

export const locationFixSchema = phonePositionSchema.extend({
  id: idSchema,
  tagId: idSchema,
  reportedBy: idSchema,
});
export type LocationFix = z.infer<typeof locationFixSchema>;

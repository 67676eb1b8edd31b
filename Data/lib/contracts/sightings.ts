import { z } from 'zod';

import { phonePositionSchema } from '../schemas/location';
import { countSchema, idSchema, timestampSchema } from '../schemas/primitives';
import { batteryPctSchema } from '../schemas/tag';
import { MAX_BATCH_SIZE } from './batches';

/** `POST /sightings`: the tags that one phone had in range at `seenAt`. */
export const sightingBatchSchema = z.object({
  /** Becomes the id of each tag's fix, which makes a retry idempotent. */
  id: idSchema,
  seenAt: timestampSchema,
  position: phonePositionSchema.omit({ recordedAt: true }).nullish(),
  sightings: z
    .array(z.object({ tagId: idSchema, batteryPct: batteryPctSchema }))
    .max(MAX_BATCH_SIZE),
});
export type SightingBatch = z.infer<typeof sightingBatchSchema>;

/** Holds no tag records: a backlog would download them once per batch. */
export const sightingBatchResponseSchema = z.object({
  insertedFixCount: countSchema,
  unknownTagIds: z.array(idSchema),
});
export type SightingBatchResponse = z.infer<typeof sightingBatchResponseSchema>;

import { z } from 'zod';

import { idSchema, timestampSchema } from './primitives';

export const photoSchema = z.object({
  id: idSchema,
  tagId: idSchema,
  storagePath: z.string(),
  caption: z.string(),
  takenAt: timestampSchema,
  takenBy: idSchema,
});
export type Photo = z.infer<typeof photoSchema>;

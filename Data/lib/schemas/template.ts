import { z } from 'zod';

import { tagConfigurationSchema } from './configuration';
import { idSchema, timestampSchema } from './primitives';

export const profileTemplateSchema = tagConfigurationSchema.extend({
  id: idSchema,
  orgId: idSchema,
  name: z.string(),
  description: z.string(),
  updatedAt: timestampSchema,
});
export type ProfileTemplate = z.infer<typeof profileTemplateSchema>;

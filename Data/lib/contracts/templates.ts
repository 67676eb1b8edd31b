import type { z } from 'zod';

import { tagConfigurationSchema } from '../schemas/configuration';
import { createTextSchema, idSchema, nameSchema } from '../schemas/primitives';

const MAX_DESCRIPTION_LENGTH = 200;

export const templateDescriptionSchema = createTextSchema(
  MAX_DESCRIPTION_LENGTH,
);

/** `PUT /templates/:id` */
export const templateBodySchema = tagConfigurationSchema.extend({
  name: nameSchema,
  description: templateDescriptionSchema.nullish(),
});
export type TemplateBody = z.infer<typeof templateBodySchema>;

/** `POST /templates` */
export const createTemplateBodySchema = templateBodySchema.extend({
  id: idSchema.nullish(),
});
export type CreateTemplateBody = z.infer<typeof createTemplateBodySchema>;

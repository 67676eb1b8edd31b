import { z } from 'zod';

import {
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../schemas/primitives';

export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;
const MAX_CAPTION_LENGTH = 200;

export const captionSchema = createTextSchema(MAX_CAPTION_LENGTH);

/**
 * The text fields of the multipart `POST /tags/:id/photos`, beside its one
 * `file`. The images are at `GET /photos/:id/file` and `/photos/:id/thumbnail`.
 */
export const photoFieldsSchema = z.object({
  id: idSchema.optional(),
  caption: captionSchema.default(''),
  takenAt: timestampSchema.optional(),
});
export type PhotoFields = z.infer<typeof photoFieldsSchema>;

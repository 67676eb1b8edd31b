import type { PhotoDetails } from '@app/features/uploads/types';

/** The last segment of an image's API path. */
export type PhotoVariant = 'file' | 'thumbnail';

export interface PhotoItem extends PhotoDetails {
  /** Present while the photo is in the upload queue. */
  uploadId?: string;
}

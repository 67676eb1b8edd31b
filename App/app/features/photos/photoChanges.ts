import { v7 as createUuid } from 'uuid';

import {
  enqueueUpload,
  toUploadTarget,
} from '@app/features/uploads/enqueueUpload';
import { getQueuedPhotoFile } from '@app/features/uploads/photoFiles';
import { discardPhotoUpload } from '@app/features/uploads/photoUploads';
import type { UploadTarget } from '@app/features/uploads/types';
import type { AppThunk } from '@app/redux/types';
import type { PickedImage } from '@app/services/photoServices';

import { getCachedFile, trimImageCache } from './imageCache';
import type { PhotoItem } from './types';

export interface NewPhoto {
  tag: UploadTarget;
  image: PickedImage;
  caption: string;
}

/** Resolves once the file and its upload are on disk. */
export function addPhoto({
  tag,
  image,
  caption,
}: NewPhoto): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { files }, logger }) => {
    const photo = {
      id: createUuid(),
      caption,
      takenAt: new Date().toISOString(),
    };
    const file = getQueuedPhotoFile(photo.id);
    try {
      // A copy, so that a failed save can be repeated. The form releases `image`.
      await files.copyFile(image.uri, file);
      await dispatch(
        enqueueUpload({
          kind: 'photo',
          tag: toUploadTarget(tag),
          photo,
          sizeBytes: image.sizeBytes,
        }),
      );
    } catch (error) {
      await files.deleteFile(file);
      throw error;
    }

    // Avoids a download once the queue has deleted its file.
    try {
      await files.copyFile(image.uri, getCachedFile(photo.id, 'file'));
      await trimImageCache(files);
    } catch (error) {
      logger.warn(`Caching photo ${photo.id} failed: ${String(error)}`);
    }
  };
}

/** Enqueues a deletion even for a queued photo: its upload's response can be lost. */
export function deletePhoto(
  tag: UploadTarget,
  photo: PhotoItem,
): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(
      enqueueUpload({
        kind: 'photoDeletion',
        tag: toUploadTarget(tag),
        photoId: photo.id,
        wasUnsent: photo.uploadId !== undefined,
      }),
    );
    await dispatch(discardPhotoUpload(photo.id));
  };
}

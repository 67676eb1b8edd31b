import type { AppThunk } from '@app/redux/types';
import type { FileLocation } from '@app/services/photoServices';

export function getQueuedPhotoFile(photoId: string): FileLocation {
  return { directory: 'uploads', name: `${photoId}.jpg` };
}

/** Deletes the files that no upload references, left by a killed process. */
export function deleteOrphanedPhotoFiles(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services: { files } }) => {
    const storedFiles = await files.listFiles('uploads');
    const { pendingUploads, rejectedUploads } = getState().uploads;
    const queuedNames = new Set(
      [...pendingUploads, ...rejectedUploads.map(({ upload }) => upload)]
        .filter(upload => upload.kind === 'photo')
        .map(({ photo }) => getQueuedPhotoFile(photo.id).name),
    );
    for (const file of storedFiles) {
      if (!queuedNames.has(file.name)) await files.deleteFile(file);
    }
  };
}

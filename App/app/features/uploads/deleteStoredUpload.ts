import type { AppThunk } from '@app/redux/types';

import { getQueuedPhotoFile } from './photoFiles';
import type { PendingUpload } from './types';
import { deleteUploadRow } from './uploadStorage';

/** Rejects only if the row remains. Start-up deletes a file that has no row. */
export function deleteStoredUpload(
  upload: PendingUpload,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services, logger }) => {
    await deleteUploadRow(services.storage, upload.id);
    if (upload.kind !== 'photo') return;
    try {
      await services.files.deleteFile(getQueuedPhotoFile(upload.photo.id));
    } catch (error) {
      logger.warn(
        `Deleting the file of upload ${upload.id} failed: ${String(error)}`,
      );
    }
  };
}

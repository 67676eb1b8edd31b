import type { AppThunk } from '@app/redux/types';

import { deleteStoredUpload } from './deleteStoredUpload';
import { selectRejectedUploads } from './selectors';
import { rejectedUploadsRequeued, uploadDiscarded } from './slice';
import type { PendingUpload } from './types';

/**
 * Requeues the upload in its original order. The server refuses everything of
 * an unregistered tag, so a registration and its dependants are retried together.
 */
export function retryRejectedUpload(id: string): AppThunk {
  return (dispatch, getState) => {
    const uploads = selectRejectedUploads(getState()).map(
      ({ upload }) => upload,
    );
    const target = uploads.find(upload => upload.id === id);
    if (!target) return;
    const retriedUploads = uploads.filter(
      upload =>
        upload === target ||
        isRegistrationFor(upload, target) ||
        isRegistrationFor(target, upload),
    );
    dispatch(rejectedUploadsRequeued(retriedUploads));
  };
}

/** Rejects, and keeps the upload, if its row could not be deleted. */
export function deleteRejectedUpload(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const rejectedUploads = selectRejectedUploads(getState());
    const target = rejectedUploads.find(({ upload }) => upload.id === id);
    if (!target) return;
    await dispatch(deleteStoredUpload(target.upload));
    dispatch(uploadDiscarded(id));
  };
}

function isRegistrationFor(
  upload: PendingUpload,
  dependant: PendingUpload,
): boolean {
  return (
    upload.kind === 'registration' &&
    dependant.kind !== 'sightings' &&
    dependant.tag.id === upload.tag.id
  );
}

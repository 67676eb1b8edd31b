import type { AppThunk } from '@app/redux/types';

import { requestUpload } from './requestUpload';
import {
  uploadFailed,
  uploadRejected,
  uploadSent,
  uploadStarted,
} from './slice';
import type { PendingUpload } from './types';
import { deleteUploadRow, readUploadRow } from './uploadStorage';

type UploadOutcome = ReturnType<
  typeof uploadSent | typeof uploadFailed | typeof uploadRejected
>;

/** Makes one attempt at `upload` and records its outcome. Never rejects. */
export function sendUpload(upload: PendingUpload): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { logger }) => {
    dispatch(uploadStarted(upload.id));
    const outcome = await dispatch(attemptUpload(upload)).catch(error => {
      logger.error(`Storage failed for upload ${upload.id}: ${String(error)}`);
      return uploadFailed({ id: upload.id, failedAtMs: Date.now() });
    });
    logger.info(`${outcome.type}: ${upload.kind} ${upload.id}`);
    dispatch(outcome);
  };
}

function attemptUpload(
  upload: PendingUpload,
): AppThunk<Promise<UploadOutcome>> {
  return async (dispatch, _getState, { services: { storage } }) => {
    const row = await readUploadRow(storage, upload.id);
    // A row is deleted only after the server has accepted it.
    if (!row) return uploadSent({ upload, tags: [] });

    const { data: tags, error } = await dispatch(requestUpload(row));
    if (error?.kind === 'rejected') {
      return uploadRejected({ upload, reason: error.message });
    }
    if (error) return uploadFailed({ id: upload.id, failedAtMs: Date.now() });

    await deleteUploadRow(storage, upload.id);
    return uploadSent({ upload, tags });
  };
}

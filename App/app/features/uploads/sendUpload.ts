import type { AppThunk } from '@app/redux/types';

import { deleteStoredUpload } from './deleteStoredUpload';
import { requestUpload } from './requestUpload';
import {
  uploadFailed,
  uploadRejected,
  uploadSent,
  uploadStarted,
} from './slice';
import type { PendingUpload, UploadRow } from './types';
import {
  CorruptRowError,
  readUploadRow,
  writeUploadRow,
} from './uploadStorage';

/** After this many, an unreadable row stops blocking its tag's later uploads. */
const MAX_READ_FAILURE_COUNT = 10;
const UNREADABLE_ROW_REASON =
  "This phone can't read what it saved. Read out the tag or make the change again.";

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
  return async (dispatch, _getState, { services: { storage }, logger }) => {
    let row: UploadRow | null;
    try {
      row = await readUploadRow(storage, upload.id);
    } catch (error) {
      logger.error(`Reading upload ${upload.id} failed: ${String(error)}`);
      if (error instanceof CorruptRowError) {
        await writeUploadRow(storage, {
          upload,
          payload: { isLost: true },
          rejectionReason: UNREADABLE_ROW_REASON,
        });
      }
      return getReadFailureOutcome(upload, error);
    }
    // A pending upload's row is deleted only after the server has accepted it.
    if (!row) return uploadSent({ upload, tags: [] });
    if (row.payload.isLost)
      return uploadRejected({ upload, reason: UNREADABLE_ROW_REASON });
    return dispatch(sendRow({ upload, payload: row.payload }));
  };
}

function getReadFailureOutcome(
  upload: PendingUpload,
  error: unknown,
): UploadOutcome {
  const readFailureCount = (upload.readFailureCount ?? 0) + 1;
  if (
    error instanceof CorruptRowError ||
    readFailureCount >= MAX_READ_FAILURE_COUNT
  ) {
    return uploadRejected({ upload, reason: UNREADABLE_ROW_REASON });
  }
  return uploadFailed({
    id: upload.id,
    failedAtMs: Date.now(),
    readFailureCount,
  });
}

function sendRow(row: UploadRow): AppThunk<Promise<UploadOutcome>> {
  return async (dispatch, getState, { services: { storage }, logger }) => {
    const { upload } = row;
    const { isRestored } = getState().uploads;
    const { data: tags, error } = await dispatch(requestUpload(row));
    if (!error) {
      await dispatch(deleteStoredUpload(upload));
      return uploadSent({ upload, tags });
    }

    if (error.status === 500)
      logger.error(`The server failed on an upload of kind ${upload.kind}`);
    // Until every row is read, a 404 can mean an unread registration or alias.
    if (error.kind === 'unreachable' || (error.status === 404 && !isRestored)) {
      return uploadFailed({ id: upload.id, failedAtMs: Date.now() });
    }
    await writeUploadRow(storage, { ...row, rejectionReason: error.message });
    return uploadRejected({ upload, reason: error.message });
  };
}

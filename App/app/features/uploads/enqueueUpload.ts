import { v7 as createUuid } from 'uuid';

import { selectAccountId } from '@app/features/auth/slice';
import type { AppThunk, RootState } from '@app/redux/types';

import { uploadQueued } from './slice';
import type {
  PendingUpload,
  UploadContent,
  UploadPayload,
  UploadTarget,
} from './types';
import { writeUploadRow } from './uploadStorage';

export function toUploadTarget({
  id,
  deviceId,
  name,
}: UploadTarget): UploadTarget {
  return { id, deviceId, name };
}

/** The phone's clock can be set back; the queue's order must not follow it. */
function getNextQueuedAtMs({ uploads }: RootState): number {
  const lastQueuedAtMs = uploads.rejectedUploads.reduce(
    (latestMs, { upload }) => Math.max(latestMs, upload.queuedAtMs),
    uploads.pendingUploads.at(-1)?.queuedAtMs ?? 0,
  );
  return Math.max(Date.now(), lastQueuedAtMs + 1);
}

/** Resolves once the upload is on disk, and rejects if it could not be saved. */
export function enqueueUpload(
  content: UploadContent,
  payload: UploadPayload = {},
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const accountId = selectAccountId(getState());
    if (!accountId) throw new Error('enqueueUpload requires a session');

    const upload: PendingUpload = {
      ...content,
      id: createUuid(),
      accountId,
      queuedAtMs: getNextQueuedAtMs(getState()),
      attempts: 0,
      nextAttemptAtMs: 0,
    };
    await writeUploadRow(services.storage, { upload, payload });
    dispatch(uploadQueued(upload));
  };
}

import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { getRetryDelayMs, type Tag } from '@haulfinch/data';

import { getUploadIds } from './getUploadIds';
import type {
  PendingUpload,
  RejectedUpload,
  TagAliases,
  UploadRow,
} from './types';

interface UploadsState {
  /** The uploads of every account that has used this phone, oldest first. */
  pendingUploads: PendingUpload[];
  rejectedUploads: RejectedUpload[];
  sendingIds: string[];
  /** Uploads that were in flight when an immediate retry was requested. */
  immediateRetryIds: string[];
  tagAliases: TagAliases;
  /** False until the index has been checked against every storage row. */
  isRestored: boolean;
  restoreFailureCount: number;
}

interface IndexChanges {
  /** Rows that have no index entry. */
  unlistedRows: Omit<UploadRow, 'payload'>[];
  /** Index entries whose row is gone, because they were sent or deleted. */
  staleIds: string[];
}

interface UploadFailure {
  id: string;
  failedAtMs: number;
  readFailureCount?: number;
}

const initialState: UploadsState = {
  pendingUploads: [],
  rejectedUploads: [],
  sendingIds: [],
  immediateRetryIds: [],
  tagAliases: {},
  isRestored: false,
  restoreFailureCount: 0,
};

function endAttempt(state: UploadsState, id: string) {
  state.sendingIds = state.sendingIds.filter(sendingId => sendingId !== id);
  state.immediateRetryIds = state.immediateRetryIds.filter(
    retryId => retryId !== id,
  );
}

function endBackoff(state: UploadsState, maxAttemptAtMs: number) {
  original(state).pendingUploads.forEach((upload, index) => {
    if (
      upload.nextAttemptAtMs > 0 &&
      upload.nextAttemptAtMs <= maxAttemptAtMs
    ) {
      state.pendingUploads[index] = { ...upload, nextAttemptAtMs: 0 };
    }
  });
}

function removePendingUpload(state: UploadsState, id: string) {
  state.pendingUploads = original(state).pendingUploads.filter(
    upload => upload.id !== id,
  );
}

function compareQueueOrder(left: PendingUpload, right: PendingUpload): number {
  // UUID v7 ids increase within a process.
  return left.queuedAtMs - right.queuedAtMs || (left.id < right.id ? -1 : 1);
}

// Reducers search `original(state)`, which avoids a draft for every upload.
export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    indexReconciled(state, { payload }: PayloadAction<IndexChanges>) {
      const { pendingUploads, rejectedUploads } = original(state);
      // An unlisted upload can have been queued while its row was being read.
      const knownIds = getUploadIds({ pendingUploads, rejectedUploads });
      const staleIds = new Set(payload.staleIds);
      const uploads = pendingUploads.filter(({ id }) => !staleIds.has(id));
      for (const { upload, rejectionReason: reason } of payload.unlistedRows) {
        if (knownIds.has(upload.id)) continue;
        if (reason === undefined) uploads.push(upload);
        else state.rejectedUploads.push({ upload, reason });
      }
      state.pendingUploads = uploads.sort(compareQueueOrder);
    },
    queueRestored(state) {
      state.isRestored = true;
    },
    queueRestoreFailed(state) {
      state.restoreFailureCount += 1;
    },
    uploadQueued(state, { payload }: PayloadAction<PendingUpload>) {
      const { pendingUploads } = original(state);
      const lastUpload = pendingUploads.at(-1);
      if (!lastUpload || lastUpload.queuedAtMs < payload.queuedAtMs) {
        state.pendingUploads.push(payload);
        return;
      }
      // Another enqueue, or a restore that found this row, finished first.
      const otherUploads = pendingUploads.filter(({ id }) => id !== payload.id);
      state.pendingUploads = [...otherUploads, payload].sort(compareQueueOrder);
    },
    uploadStarted(state, { payload }: PayloadAction<string>) {
      state.sendingIds.push(payload);
    },
    uploadSent(
      state,
      { payload }: PayloadAction<{ upload: PendingUpload; tags: Tag[] }>,
    ) {
      endAttempt(state, payload.upload.id);
      removePendingUpload(state, payload.upload.id);
    },
    uploadFailed(state, { payload }: PayloadAction<UploadFailure>) {
      const isRetryImmediate = state.immediateRetryIds.includes(payload.id);
      endAttempt(state, payload.id);
      const index = original(state).pendingUploads.findIndex(
        ({ id }) => id === payload.id,
      );
      const upload = state.pendingUploads[index];
      if (!upload) return;
      upload.attempts += 1;
      upload.readFailureCount = payload.readFailureCount;
      upload.nextAttemptAtMs = isRetryImmediate
        ? 0
        : payload.failedAtMs + getRetryDelayMs(upload.attempts);
    },
    uploadRejected(state, { payload }: PayloadAction<RejectedUpload>) {
      endAttempt(state, payload.upload.id);
      removePendingUpload(state, payload.upload.id);
      state.rejectedUploads.push(payload);
    },
    rejectedUploadsRequeued(
      state,
      { payload }: PayloadAction<PendingUpload[]>,
    ) {
      const ids = new Set(payload.map(({ id }) => id));
      state.rejectedUploads = original(state).rejectedUploads.filter(
        ({ upload }) => !ids.has(upload.id),
      );
      state.pendingUploads = [
        ...original(state).pendingUploads,
        ...payload.map(upload => ({
          ...upload,
          attempts: 0,
          nextAttemptAtMs: 0,
        })),
      ].sort(compareQueueOrder);
    },
    uploadDiscarded(state, { payload }: PayloadAction<string>) {
      removePendingUpload(state, payload);
      state.rejectedUploads = original(state).rejectedUploads.filter(
        ({ upload }) => upload.id !== payload,
      );
    },
    /** `payload` is the time that the timer was set for, whatever the clock says now. */
    retryTimerElapsed(state, { payload }: PayloadAction<number>) {
      endBackoff(state, payload);
    },
    immediateRetryRequested(state) {
      endBackoff(state, Infinity);
      state.immediateRetryIds = [...state.sendingIds];
    },
    tagAliasesAdded(state, { payload }: PayloadAction<TagAliases>) {
      Object.assign(state.tagAliases, payload);
    },
  },
});

export const {
  indexReconciled,
  queueRestored,
  queueRestoreFailed,
  uploadQueued,
  uploadStarted,
  uploadSent,
  uploadFailed,
  uploadRejected,
  rejectedUploadsRequeued,
  uploadDiscarded,
  retryTimerElapsed,
  immediateRetryRequested,
  tagAliasesAdded,
} = uploadsSlice.actions;

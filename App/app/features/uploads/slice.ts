import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getRetryDelayMs, type Tag } from '@haulfinch/data';

import type { PendingUpload, RejectedUpload, TagAliases } from './types';

interface UploadsState {
  /** The uploads of every account that has used this phone, oldest first. */
  pendingUploads: PendingUpload[];
  rejectedUploads: RejectedUpload[];
  sendingIds: string[];
  /** Uploads that were in flight when an immediate retry was requested. */
  immediateRetryIds: string[];
  tagAliases: TagAliases;
  /** False until the index has been checked against the storage rows. */
  isRestored: boolean;
}

interface QueueRestoration {
  /** Uploads that have a row but no index entry. */
  unlistedUploads: PendingUpload[];
  /** Index entries whose row is gone, because they were sent or deleted. */
  staleIds: string[];
  tagAliases: TagAliases;
}

const initialState: UploadsState = {
  pendingUploads: [],
  rejectedUploads: [],
  sendingIds: [],
  immediateRetryIds: [],
  tagAliases: {},
  isRestored: false,
};

function endAttempt(state: UploadsState, id: string) {
  state.sendingIds = state.sendingIds.filter(sendingId => sendingId !== id);
  state.immediateRetryIds = state.immediateRetryIds.filter(
    retryId => retryId !== id,
  );
}

function removeUploads(state: UploadsState, ids: string[]) {
  const idSet = new Set(ids);
  state.pendingUploads = state.pendingUploads.filter(
    upload => !idSet.has(upload.id),
  );
  state.rejectedUploads = state.rejectedUploads.filter(
    ({ upload }) => !idSet.has(upload.id),
  );
}

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    queueRestored(state, { payload }: PayloadAction<QueueRestoration>) {
      const { unlistedUploads, staleIds, tagAliases } = payload;
      // An unlisted upload can have been queued while its row was being read.
      removeUploads(state, [
        ...staleIds,
        ...unlistedUploads.map(({ id }) => id),
      ]);
      state.pendingUploads = [...state.pendingUploads, ...unlistedUploads].sort(
        (left, right) => left.queuedAtMs - right.queuedAtMs,
      );
      state.tagAliases = tagAliases;
      state.isRestored = true;
    },
    uploadQueued(state, { payload }: PayloadAction<PendingUpload>) {
      state.pendingUploads.push(payload);
    },
    uploadStarted(state, { payload }: PayloadAction<string>) {
      state.sendingIds.push(payload);
    },
    uploadSent(
      state,
      { payload }: PayloadAction<{ upload: PendingUpload; tags: Tag[] }>,
    ) {
      endAttempt(state, payload.upload.id);
      removeUploads(state, [payload.upload.id]);
    },
    uploadFailed(
      state,
      { payload }: PayloadAction<{ id: string; failedAtMs: number }>,
    ) {
      const isRetryImmediate = state.immediateRetryIds.includes(payload.id);
      endAttempt(state, payload.id);
      const upload = state.pendingUploads.find(({ id }) => id === payload.id);
      if (!upload) return;
      upload.attempts += 1;
      upload.nextAttemptAtMs = isRetryImmediate
        ? 0
        : payload.failedAtMs + getRetryDelayMs(upload.attempts);
    },
    uploadRejected(state, { payload }: PayloadAction<RejectedUpload>) {
      endAttempt(state, payload.upload.id);
      removeUploads(state, [payload.upload.id]);
      state.rejectedUploads.push(payload);
    },
    immediateRetryRequested(state) {
      for (const upload of state.pendingUploads) upload.nextAttemptAtMs = 0;
      state.immediateRetryIds = [...state.sendingIds];
    },
    tagAliasAdded(
      state,
      { payload }: PayloadAction<{ localId: string; serverId: string }>,
    ) {
      state.tagAliases[payload.localId] = payload.serverId;
    },
  },
});

export const {
  queueRestored,
  uploadQueued,
  uploadStarted,
  uploadSent,
  uploadFailed,
  uploadRejected,
  immediateRetryRequested,
  tagAliasAdded,
} = uploadsSlice.actions;

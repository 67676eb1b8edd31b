import { createSelector } from '@reduxjs/toolkit';

import { selectAccountId } from '@app/features/auth/slice';
import type { RootState } from '@app/redux/types';

import { scheduleUploads } from './scheduleUploads';

const MAX_BLOCKING_RESTORE_FAILURES = 3;

/** The signed-in user's uploads, oldest first. */
export const selectPendingUploads = createSelector(
  [(state: RootState) => state.uploads.pendingUploads, selectAccountId],
  (uploads, accountId) =>
    uploads.filter(upload => upload.accountId === accountId),
);

/** The signed-in user's "Not sent" uploads. */
export const selectRejectedUploads = createSelector(
  [(state: RootState) => state.uploads.rejectedUploads, selectAccountId],
  (rejectedUploads, accountId) =>
    rejectedUploads.filter(({ upload }) => upload.accountId === accountId),
);

/**
 * An unread row can be first in its tag's order, so sending waits for the
 * restore until that has failed `MAX_BLOCKING_RESTORE_FAILURES` times.
 */
export function selectUploadSchedule(state: RootState, nowMs: number) {
  const { isRestored, restoreFailureCount, sendingIds } = state.uploads;
  const canSend =
    isRestored || restoreFailureCount >= MAX_BLOCKING_RESTORE_FAILURES;
  const uploads = canSend ? selectPendingUploads(state) : [];
  return scheduleUploads(uploads, sendingIds, nowMs);
}

/** True when the queue is empty, or all that remains is backing off. */
export function selectIsQueueIdle(state: RootState, nowMs: number): boolean {
  return (
    state.uploads.sendingIds.length === 0 &&
    selectUploadSchedule(state, nowMs).dueUploads.length === 0
  );
}

export function selectTagAliases(state: RootState) {
  return state.uploads.tagAliases;
}

/** The id under which the server knows the tag that the phone calls `tagId`. */
export function selectServerTagId(state: RootState, tagId: string): string {
  return selectTagAliases(state)[tagId] ?? tagId;
}

export function selectIsRegistrationPending(
  state: RootState,
  tagId: string,
): boolean {
  return selectPendingUploads(state).some(
    upload => upload.kind === 'registration' && upload.tag.id === tagId,
  );
}

/** Pending and rejected uploads, oldest first. */
export const selectUnsentUploads = createSelector(
  [selectPendingUploads, selectRejectedUploads],
  (pending, rejected) =>
    [...pending, ...rejected.map(({ upload }) => upload)].sort(
      (left, right) => left.queuedAtMs - right.queuedAtMs,
    ),
);

export function selectHasRejectedEvents(
  state: RootState,
  tagId: string,
): boolean {
  return selectRejectedUploads(state).some(
    ({ upload }) => upload.kind === 'events' && upload.tag.id === tagId,
  );
}

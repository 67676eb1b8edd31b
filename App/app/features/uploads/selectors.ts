import { createSelector } from '@reduxjs/toolkit';

import { selectAccountId } from '@app/features/auth/slice';
import type { RootState } from '@app/redux/types';

/** The signed-in user's uploads, oldest first. */
export const selectPendingUploads = createSelector(
  [(state: RootState) => state.uploads.pendingUploads, selectAccountId],
  (uploads, accountId) =>
    uploads.filter(upload => upload.accountId === accountId),
);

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

import type { ActionReducerMapBuilder } from '@reduxjs/toolkit';

import { getAccountId, sessionEnded, sessionStarted } from './slice';

export interface AccountState {
  accountId: string | null;
}

/**
 * Clears a slice at sign-out. The stored copy can outlive that when the app is
 * killed, so a session also clears state that names another account.
 */
export function resetOnAccountChange<State extends AccountState>(
  builder: ActionReducerMapBuilder<State>,
  initialState: State,
): void {
  builder.addCase(sessionEnded, () => initialState);
  builder.addCase(sessionStarted, (state, { payload }) => {
    const accountId = getAccountId(payload);
    return state.accountId === accountId
      ? state
      : { ...initialState, accountId };
  });
}

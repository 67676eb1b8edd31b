import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { type User, verifyCodeResponseSchema } from '@haulfinch/data';

export const sessionSchema = verifyCodeResponseSchema.extend({
  serverUrl: z.string(),
});
export type Session = z.infer<typeof sessionSchema>;

interface AuthState {
  /** False until the keystore has been read. */
  isRestored: boolean;
  session: Session | null;
}

const initialState: AuthState = { isRestored: false, session: null };

/** Identifies a user of a server: the owner of an upload queue and a cache. */
export function getAccountId({ serverUrl, user }: Session): string {
  return `${user.id}@${serverUrl}`;
}

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload }: PayloadAction<Session>) => ({
      isRestored: true,
      session: payload,
    }),
    /** Unlike `sessionEnded` it keeps the caches: the keystore can fail once. */
    sessionNotFound: () => ({ isRestored: true, session: null }),
    userUpdated(state, { payload }: PayloadAction<User>) {
      if (state.session) state.session.user = payload;
    },
    sessionEnded: () => ({ isRestored: true, session: null }),
  },
  selectors: {
    selectIsSessionRestored: state => state.isRestored,
    selectSession: state => state.session,
    selectAccountId: state => state.session && getAccountId(state.session),
    selectIsManager: state => state.session?.user.role === 'manager',
  },
});

export const { sessionStarted, sessionNotFound, userUpdated, sessionEnded } =
  authSlice.actions;
export const {
  selectIsSessionRestored,
  selectSession,
  selectAccountId,
  selectIsManager,
} = authSlice.selectors;

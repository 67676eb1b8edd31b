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
  hasKeystoreFailed: boolean;
  session: Session | null;
}

const initialState: AuthState = {
  isRestored: false,
  hasKeystoreFailed: false,
  session: null,
};
const SIGNED_OUT_STATE: AuthState = { ...initialState, isRestored: true };

/** Identifies a user of a server: the owner of an upload queue and a cache. */
export function getAccountId({ serverUrl, user }: Session): string {
  return `${user.id}@${serverUrl}`;
}

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload }: PayloadAction<Session>) => ({
      ...SIGNED_OUT_STATE,
      session: payload,
    }),
    /** Unlike `sessionEnded` it keeps the caches, and the read is retried. */
    keystoreFailed: () => ({ ...SIGNED_OUT_STATE, hasKeystoreFailed: true }),
    userUpdated(state, { payload }: PayloadAction<User>) {
      if (state.session) state.session.user = payload;
    },
    sessionEnded: () => SIGNED_OUT_STATE,
  },
  selectors: {
    selectIsSessionRestored: state => state.isRestored,
    selectSession: state => state.session,
    selectAccountId: state => state.session && getAccountId(state.session),
    selectIsManager: state => state.session?.user.role === 'manager',
  },
});

export const { sessionStarted, keystoreFailed, userUpdated, sessionEnded } =
  authSlice.actions;
export const {
  selectIsSessionRestored,
  selectSession,
  selectAccountId,
  selectIsManager,
} = authSlice.selectors;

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
  /** The address last used on Sign-in. It overrides the build's. */
  chosenServerUrl: string | null;
}

const initialState: AuthState = {
  isRestored: false,
  hasKeystoreFailed: false,
  session: null,
  chosenServerUrl: null,
};

function setSession(state: AuthState, session: Session | null): void {
  state.isRestored = true;
  state.hasKeystoreFailed = false;
  state.session = session;
}

/** Identifies a user of a server: the owner of an upload queue and a cache. */
export function getAccountId({ serverUrl, user }: Session): string {
  return `${user.id}@${serverUrl}`;
}

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    serverUrlChosen(state, { payload }: PayloadAction<string>) {
      state.chosenServerUrl = payload;
    },
    sessionStarted: (state, { payload }: PayloadAction<Session>) =>
      setSession(state, payload),
    /** Unlike `sessionEnded` it keeps the caches, and the read is retried. */
    keystoreFailed(state) {
      state.isRestored = true;
      state.hasKeystoreFailed = true;
    },
    userUpdated(state, { payload }: PayloadAction<User>) {
      if (state.session) state.session.user = payload;
    },
    sessionEnded: state => setSession(state, null),
  },
  selectors: {
    selectChosenServerUrl: state => state.chosenServerUrl,
    selectIsSessionRestored: state => state.isRestored,
    selectSession: state => state.session,
    selectAccountId: state => state.session && getAccountId(state.session),
    selectIsManager: state => state.session?.user.role === 'manager',
  },
});

export const {
  serverUrlChosen,
  sessionStarted,
  keystoreFailed,
  userUpdated,
  sessionEnded,
} = authSlice.actions;
export const {
  selectChosenServerUrl,
  selectIsSessionRestored,
  selectSession,
  selectAccountId,
  selectIsManager,
} = authSlice.selectors;

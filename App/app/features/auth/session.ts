import { type User, userSchema } from '@haulfinch/data';

import { emptyResponseSchema, sendApiRequest } from '@app/api/sendApiRequest';
import type { AppThunk } from '@app/redux/types';

import {
  keystoreFailed,
  selectSession,
  type Session,
  sessionEnded,
  sessionSchema,
  sessionStarted,
  userUpdated,
} from './slice';

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, logger }) => {
    try {
      const secret = await services.keystore.read();
      dispatch(
        secret
          ? sessionStarted(sessionSchema.parse(JSON.parse(secret)))
          : sessionEnded(),
      );
    } catch {
      // The error is not logged: a parse error quotes the token.
      logger.error('Reading the session from the keystore failed');
      dispatch(keystoreFailed());
    }
  };
}

export function startSession(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.keystore.write(JSON.stringify(session));
    dispatch(sessionStarted(session));
  };
}

export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(sessionEnded());
    await services.keystore.clear();
  };
}

/** Ends the session on the phone at once, and on the server if it is reachable. */
export function signOut(): AppThunk<Promise<void>> {
  return async dispatch => {
    const request = dispatch(
      sendApiRequest({
        method: 'POST',
        path: '/auth/sign-out',
        responseSchema: emptyResponseSchema,
      }),
    );
    await dispatch(endSession());
    await request;
  };
}

export function updateSessionUser(currentUser: User): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const session = selectSession(getState());
    const user = userSchema.parse(currentUser);
    if (!session || JSON.stringify(user) === JSON.stringify(session.user))
      return;
    dispatch(userUpdated(user));
    await services.keystore.write(JSON.stringify({ ...session, user }));
  };
}

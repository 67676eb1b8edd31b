import type { AppThunk } from '@app/redux/types';

import {
  type Session,
  sessionEnded,
  sessionNotFound,
  sessionSchema,
  sessionStarted,
} from './slice';

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, logger }) => {
    let session: Session | null = null;
    try {
      const secret = await services.keystore.read();
      session = secret ? sessionSchema.parse(JSON.parse(secret)) : null;
    } catch {
      // The error is not logged: a parse error quotes the token.
      logger.error('Reading the session from the keystore failed');
    }
    dispatch(session ? sessionStarted(session) : sessionNotFound());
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

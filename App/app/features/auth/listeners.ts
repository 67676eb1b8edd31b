import { baseApi } from '@app/api/baseApi';
import { sessionRejected } from '@app/api/sendApiRequest';
import { addStateEffect } from '@app/redux/addStateEffect';
import { isResumeAction } from '@app/redux/deviceSlice';
import type { AppStartListening } from '@app/redux/types';

import { currentUserApi } from './currentUserEndpoints';
import { endSession, restoreSession } from './session';
import { selectAccountId, sessionEnded } from './slice';

export function addAuthListeners(startListening: AppStartListening): void {
  const { getCurrentUser, updateCurrentUser } = currentUserApi.endpoints;
  addStateEffect(
    startListening,
    selectAccountId,
    ({ dispatch }) => dispatch(getCurrentUser.initiate()).unsubscribe,
  );

  // E-mails state times in the zone of the phone that was used last.
  startListening({
    matcher: getCurrentUser.matchFulfilled,
    effect: async ({ payload: user }, { dispatch }) => {
      const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
      if (timeZone === user.timeZone) return;
      await dispatch(
        updateCurrentUser.initiate({ timeZone }, { track: false }),
      );
    },
  });

  startListening({
    predicate: (action, state) =>
      isResumeAction(action) && state.auth.hasKeystoreFailed,
    effect: (_action, { dispatch }) => dispatch(restoreSession()),
  });

  startListening({
    actionCreator: sessionRejected,
    effect: (_action, { dispatch }) => dispatch(endSession()),
  });

  startListening({
    actionCreator: sessionEnded,
    effect: (_action, { dispatch }) => {
      dispatch(baseApi.util.resetApiState());
    },
  });
}

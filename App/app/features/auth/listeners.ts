import { baseApi } from '@app/api/baseApi';
import { sessionRejected } from '@app/api/sendApiRequest';
import type { AppStartListening } from '@app/redux/types';

import { endSession } from './session';
import { sessionEnded } from './slice';

export function addAuthListeners(startListening: AppStartListening): void {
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

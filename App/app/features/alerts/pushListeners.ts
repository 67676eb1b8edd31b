import { v4 as createUuid } from 'uuid';

import { baseApi } from '@app/api/baseApi';
import { selectSession } from '@app/features/auth/slice';
import { addStateEffect, type AppListenerApi } from '@app/redux/addStateEffect';
import { isResumeAction, selectIsForeground } from '@app/redux/deviceSlice';
import type { AppStartListening, AppThunk } from '@app/redux/types';

import { displayDeliveries } from './displayDeliveries';
import type { PushMessage } from './PushService';
import { selectShouldReceiveAlerts } from './selectors';
import {
  pushConnectionChanged,
  pushTokenCreated,
  selectPushToken,
} from './slice';

export function addPushListeners(startListening: AppStartListening): void {
  addStateEffect(
    startListening,
    state => selectShouldReceiveAlerts(state) && selectSession(state)?.token,
    startReceivingAlerts,
  );

  // A socket that was idle in the background, or on another network, can be
  // half open. A new one also gets every unconfirmed delivery again.
  startListening({
    predicate: (action, state) =>
      isResumeAction(action) && selectShouldReceiveAlerts(state),
    effect: (_action, { dispatch }) => dispatch(connectPushDevice()),
  });
}

function startReceivingAlerts({
  dispatch,
  extra: { pushService },
}: AppListenerApi): () => void {
  pushService.onMessage(message => dispatch(handlePushMessage(message)));
  pushService.onConnectionChange(isConnected =>
    dispatch(pushConnectionChanged(isConnected)),
  );
  dispatch(connectPushDevice());
  return () => {
    pushService.unregister();
    dispatch(setForegroundServiceEnabled(false));
  };
}

export function connectPushDevice(): AppThunk {
  return (dispatch, getState, { pushService }) => {
    const pushToken =
      selectPushToken(getState()) ??
      dispatch(pushTokenCreated(createUuid())).payload;
    pushService.register(pushToken);
    dispatch(setForegroundServiceEnabled(true));
  };
}

/** Android 12+ refuses a start from the background under battery optimisation. */
function setForegroundServiceEnabled(isEnabled: boolean): AppThunk {
  return (_dispatch, _getState, { services, logger }) => {
    services.backgroundTasks
      .setForegroundServiceEnabled(isEnabled)
      .catch(error =>
        logger.warn(`Foreground service failed: ${String(error)}`),
      );
  };
}

function handlePushMessage(message: PushMessage): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    // In the background the lists wait: returning to the app reloads them.
    if (selectIsForeground(getState())) {
      dispatch(
        baseApi.util.invalidateTags(['Incidents', 'TagHistory', 'Tags']),
      );
    }
    if (message.type === 'deliveries')
      return dispatch(displayDeliveries(message.deliveries));
    await services.notifications.cancel(message.deviceId);
    return true;
  };
}

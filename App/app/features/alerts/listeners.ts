import { v4 as createUuid } from 'uuid';

import { baseApi } from '@app/api/baseApi';
import { selectIsManager, selectSession } from '@app/features/auth/slice';
import { selectCanDisplayNotifications } from '@app/features/permissions/slice';
import { addStateEffect, type AppListenerApi } from '@app/redux/addStateEffect';
import { isResumeAction } from '@app/redux/deviceSlice';
import type { AppStartListening, AppThunk, RootState } from '@app/redux/types';

import { displayDeliveries } from './displayDeliveries';
import { pushConnectionChanged, pushTokenCreated } from './slice';
import { addUnreadableTagListener } from './unreadableTagListener';

export function addAlertListeners(startListening: AppStartListening): void {
  addUnreadableTagListener(startListening);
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
    effect: (_action, { dispatch }) => dispatch(registerPushDevice()),
  });
}

function selectShouldReceiveAlerts(state: RootState): boolean {
  return selectIsManager(state) && selectCanDisplayNotifications(state);
}

function startReceivingAlerts({ dispatch, extra }: AppListenerApi): () => void {
  extra.pushService.onMessage(({ deliveries }) => {
    dispatch(baseApi.util.invalidateTags(['Incidents', 'TagHistory', 'Tags']));
    return dispatch(displayDeliveries(deliveries));
  });
  extra.pushService.onConnectionChange(isConnected =>
    dispatch(pushConnectionChanged(isConnected)),
  );
  dispatch(registerPushDevice());
  return () => extra.pushService.unregister();
}

function registerPushDevice(): AppThunk {
  return (dispatch, getState, { pushService }) => {
    const pushToken =
      getState().alerts.pushToken ??
      dispatch(pushTokenCreated(createUuid())).payload;
    pushService.register(pushToken);
  };
}

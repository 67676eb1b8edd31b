import { MINUTE_MS } from '@haulfinch/data';

import { selectAccountId, sessionEnded } from '@app/features/auth/slice';
import { violationsSaved } from '@app/features/read-out/saveEventBatch';
import { uploadSent } from '@app/features/uploads/slice';
import { addStateEffect } from '@app/redux/addStateEffect';
import { selectIsForeground } from '@app/redux/deviceSlice';
import type { AppStartListening } from '@app/redux/types';

import { alertsApi } from './endpoints';
import { notifyOfOwnReadOut } from './notifyOfOwnReadOut';
import { addPushListeners } from './pushListeners';
import { addUnreadableTagListener } from './unreadableTagListener';

/** A driver's phone has no push socket to announce a change. */
const INCIDENT_REFRESH_INTERVAL_MS = MINUTE_MS;

export function addAlertListeners(startListening: AppStartListening): void {
  addPushListeners(startListening);
  addUnreadableTagListener(startListening);

  startListening({
    actionCreator: violationsSaved,
    effect: ({ payload }, { dispatch }) =>
      dispatch(notifyOfOwnReadOut(payload.tag, payload.violations)),
  });

  startListening({
    actionCreator: uploadSent,
    effect: ({ payload: { upload } }, { dispatch }) => {
      if (
        upload.kind === 'events' &&
        upload.summary.conditionEvent?.isViolation
      ) {
        dispatch(alertsApi.util.invalidateTags(['Incidents']));
      }
    },
  });

  startListening({
    actionCreator: sessionEnded,
    effect: (_action, { extra }) => extra.services.notifications.cancelAll(),
  });

  addStateEffect(
    startListening,
    state => selectIsForeground(state) && selectAccountId(state),
    ({ dispatch }) =>
      dispatch(
        alertsApi.endpoints.getIncidents.initiate(
          {},
          {
            subscriptionOptions: {
              pollingInterval: INCIDENT_REFRESH_INTERVAL_MS,
            },
          },
        ),
      ).unsubscribe,
  );
}

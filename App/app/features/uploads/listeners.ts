import { createAction, isAnyOf } from '@reduxjs/toolkit';

import { getRetryDelayMs } from '@haulfinch/data';

import { sessionStarted } from '@app/features/auth/slice';
import type { AppListenerApi } from '@app/redux/addStateEffect';
import { isResumeAction } from '@app/redux/deviceSlice';
import type { AppStartListening } from '@app/redux/types';
import { waitForTimeout } from '@app/utils/waitForTimeout';

import { restoreQueue } from './restoreQueue';
import { scheduleUploads } from './scheduleUploads';
import { selectPendingUploads } from './selectors';
import { sendUpload } from './sendUpload';
import {
  immediateRetryRequested,
  queueRestored,
  uploadFailed,
  uploadQueued,
  uploadRejected,
  uploadSent,
} from './slice';

const retryTimerElapsed = createAction('uploads/retryTimerElapsed');

export function addUploadListeners(startListening: AppStartListening): void {
  startListening({
    predicate: action => sessionStarted.match(action) || isResumeAction(action),
    effect: (_action, { dispatch }) => {
      dispatch(immediateRetryRequested());
    },
  });

  startListening({
    matcher: isAnyOf(
      queueRestored,
      uploadQueued,
      uploadSent,
      uploadFailed,
      uploadRejected,
      immediateRetryRequested,
      retryTimerElapsed,
    ),
    effect: async (_action, listenerApi) => {
      listenerApi.cancelActiveListeners();
      const delayMs = await startDueUploads(listenerApi);
      if (delayMs === null) return;
      if (await waitForTimeout(delayMs, listenerApi.signal)) {
        listenerApi.dispatch(retryTimerElapsed());
      }
    },
  });
}

/** Resolves to the delay until the next attempt is due, if one is. */
async function startDueUploads({
  dispatch,
  getState,
}: AppListenerApi): Promise<number | null> {
  const { isRestored, sendingIds } = getState().uploads;
  if (!isRestored) {
    // The order of the queue is unknown until storage can be read again.
    await dispatch(restoreQueue());
    return getRetryDelayMs(1);
  }

  const nowMs = Date.now();
  const { dueUploads, nextAttemptAtMs } = scheduleUploads(
    selectPendingUploads(getState()),
    sendingIds,
    nowMs,
  );
  for (const upload of dueUploads) void dispatch(sendUpload(upload));
  return nextAttemptAtMs === null ? null : nextAttemptAtMs - nowMs;
}

import { isAnyOf } from '@reduxjs/toolkit';

import { getRetryDelayMs } from '@haulfinch/data';

import { sessionStarted } from '@app/features/auth/slice';
import { isResumeAction } from '@app/redux/deviceSlice';
import type { AppStartListening } from '@app/redux/types';
import { waitForTimeout } from '@app/utils/waitForTimeout';

import { addFailureReportListeners } from './failureReportListeners';
import { deleteOrphanedPhotoFiles } from './photoFiles';
import { restoreQueue } from './restoreQueue';
import { selectUploadSchedule } from './selectors';
import { sendUpload } from './sendUpload';
import {
  immediateRetryRequested,
  queueRestored,
  queueRestoreFailed,
  rejectedUploadsRequeued,
  retryTimerElapsed,
  uploadFailed,
  uploadQueued,
  uploadRejected,
  uploadSent,
} from './slice';

export function addUploadListeners(startListening: AppStartListening): void {
  addFailureReportListeners(startListening);

  startListening({
    // Only at start-up: a repeated restore can run while a photo is being saved.
    predicate: (action, { uploads }) =>
      queueRestored.match(action) && uploads.restoreFailureCount === 0,
    effect: (_action, { dispatch }) => dispatch(deleteOrphanedPhotoFiles()),
  });

  startListening({
    predicate: action => sessionStarted.match(action) || isResumeAction(action),
    effect: (_action, { dispatch }) => {
      dispatch(immediateRetryRequested());
    },
  });

  startListening({
    matcher: isAnyOf(
      queueRestored,
      queueRestoreFailed,
      rejectedUploadsRequeued,
      uploadQueued,
      uploadSent,
      uploadFailed,
      uploadRejected,
      immediateRetryRequested,
      retryTimerElapsed,
    ),
    effect: async (_action, listenerApi) => {
      listenerApi.cancelActiveListeners();
      const { dispatch, getState, signal } = listenerApi;
      const nowMs = Date.now();
      const { dueUploads, nextAttemptAtMs } = selectUploadSchedule(
        getState(),
        nowMs,
      );
      for (const upload of dueUploads) void dispatch(sendUpload(upload));
      if (nextAttemptAtMs === null) return;
      if (await waitForTimeout(nextAttemptAtMs - nowMs, signal)) {
        dispatch(retryTimerElapsed(nextAttemptAtMs));
      }
    },
  });

  startListening({
    predicate: (action, { uploads }) =>
      !uploads.isRestored &&
      uploads.restoreFailureCount > 0 &&
      isAnyOf(
        queueRestoreFailed,
        uploadQueued,
        immediateRetryRequested,
      )(action),
    effect: async (action, listenerApi) => {
      listenerApi.cancelActiveListeners();
      const { dispatch, getState, signal } = listenerApi;
      if (queueRestoreFailed.match(action)) {
        const delayMs = getRetryDelayMs(getState().uploads.restoreFailureCount);
        if (!(await waitForTimeout(delayMs, signal))) return;
      }
      await dispatch(restoreQueue());
    },
  });
}

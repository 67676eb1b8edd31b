import type { AppStartListening } from '@app/redux/types';

import { selectPendingUploads } from './selectors';
import { uploadFailed, uploadRejected } from './slice';

/** Fewer failed attempts than this are an ordinary gap in coverage. */
const REPORTED_ATTEMPT_COUNT = 3;

export function addFailureReportListeners(
  startListening: AppStartListening,
): void {
  startListening({
    actionCreator: uploadRejected,
    effect: ({ payload: { upload, reason } }, { extra }) => {
      // Sentry drops a repeated message; the id makes each one distinct.
      extra.services.crashReports.reportError(
        new Error(`Upload ${upload.id} (${upload.kind}) rejected: ${reason}`),
      );
    },
  });

  // Reports only the first upload to reach the count. `attempts` is persisted,
  // so an outage is one report, however many uploads and restarts it spans.
  startListening({
    actionCreator: uploadFailed,
    effect: ({ payload }, { extra, getState }) => {
      const [upload, ...otherUploads] = selectPendingUploads(getState()).filter(
        ({ attempts }) => attempts >= REPORTED_ATTEMPT_COUNT,
      );
      if (upload?.id !== payload.id || otherUploads.length > 0) return;
      if (upload.attempts > REPORTED_ATTEMPT_COUNT) return;

      extra.services.crashReports.reportError(
        new Error(
          `Upload ${upload.id} (${upload.kind}) failed ${upload.attempts} times`,
        ),
      );
    },
  });
}

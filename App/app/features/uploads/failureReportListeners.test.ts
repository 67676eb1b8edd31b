import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { expect, test } from 'vitest';

import { selectAccountId } from '@app/features/auth/slice';

import { FakeCrashReports } from '../../../../dev/fakes/FakeCrashReports';
import { addFailureReportListeners } from './failureReportListeners';
import {
  uploadFailed,
  uploadQueued,
  uploadRejected,
  uploadSent,
  uploadsSlice,
} from './slice';

const ATTEMPTS_PER_WEEK = 1008;
const auth = {
  session: { serverUrl: 'https://api.example.com', user: { id: 'driver' } },
};

function buildUpload(id) {
  return {
    id,
    kind: 'events',
    accountId: selectAccountId({ auth }),
    attempts: 0,
  };
}

function createQueue(uploads) {
  const crashReports = new FakeCrashReports();
  const listeners = createListenerMiddleware({
    extra: { services: { crashReports } },
  });
  addFailureReportListeners(listeners.startListening);
  const { dispatch } = configureStore({
    reducer: { auth: () => auth, uploads: uploadsSlice.reducer },
    middleware: () => [listeners.middleware],
  });
  for (const upload of uploads) dispatch(uploadQueued(upload));

  function failUploads(ids, attemptCount) {
    for (let attempt = 0; attempt < attemptCount; attempt++) {
      for (const id of ids) dispatch(uploadFailed({ id, failedAtMs: 0 }));
    }
  }
  return { dispatch, failUploads, messages: crashReports.messages };
}

test('reports every rejected upload', () => {
  const uploads = ['a', 'b'].map(buildUpload);
  const { dispatch, messages } = createQueue(uploads);

  for (const upload of uploads)
    dispatch(uploadRejected({ upload, reason: 'No such tag.' }));

  expect(messages).toEqual([
    'Error: Upload a (events) rejected: No such tag.',
    'Error: Upload b (events) rejected: No such tag.',
  ]);
});

test('does not report two failed attempts', () => {
  const { failUploads, messages } = createQueue([buildUpload('a')]);

  failUploads(['a'], 2);

  expect(messages).toEqual([]);
});

test('reports a week offline once', () => {
  const { failUploads, messages } = createQueue(
    ['a', 'b', 'c'].map(buildUpload),
  );

  failUploads(['a', 'b', 'c'], ATTEMPTS_PER_WEEK);

  expect(messages).toEqual(['Error: Upload a (events) failed 3 times']);
});

test('does not report the same outage after a restart', () => {
  const { failUploads, messages } = createQueue([
    { ...buildUpload('a'), attempts: 3 },
  ]);

  failUploads(['a'], 5);

  expect(messages).toEqual([]);
});

test('reports a new outage after the queue has drained', () => {
  const { dispatch, failUploads, messages } = createQueue([buildUpload('a')]);
  failUploads(['a'], 3);
  dispatch(uploadSent({ upload: buildUpload('a'), tags: [] }));
  dispatch(uploadQueued(buildUpload('b')));

  failUploads(['b'], 3);

  expect(messages).toHaveLength(2);
});

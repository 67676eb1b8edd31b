import Config from 'react-native-config';

import * as Sentry from '@sentry/react-native';

import { crashReports, initializeCrashReports } from './crashReports';

jest.mock('react-native-config', () => ({}));
jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  captureException: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

function getSentryOptions() {
  Config.SENTRY_DSN = 'https://key@reports.invalid/1';
  initializeCrashReports();
  return Sentry.init.mock.calls[0][0];
}

test.each([undefined, '', ' '])('stays off when SENTRY_DSN is %j', dsn => {
  Config.SENTRY_DSN = dsn;

  initializeCrashReports();

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('disables the sources of personal data in native crashes', () => {
  expect(getSentryOptions()).toMatchObject({
    dsn: 'https://key@reports.invalid/1',
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableNetworkBreadcrumbs: false,
    enableCaptureFailedRequests: false,
    enableMemoryIntrospection: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
  });
});

test('removes breadcrumbs, extra, request and user from an event', () => {
  const event = getSentryOptions().beforeSend({
    release: '1.0',
    breadcrumbs: [{ data: { url: '/tags?search=Vaccines' } }],
    extra: { __serialized__: { code: '042917' } },
    request: { data: '{}' },
    user: { ip_address: '192.0.2.7' },
  });

  expect(event).toEqual({ release: '1.0' });
});

test('scrubs the message and every linked exception', () => {
  const event = getSentryOptions().beforeSend({
    message: 'Code 042917',
    exception: {
      values: [{ value: 'Bearer abc' }, { value: 'a@example.com' }],
    },
  });

  expect(event).toEqual({
    message: 'Code [code]',
    exception: { values: [{ value: '[token]' }, { value: '[email]' }] },
  });
});

test('passes a reported error to Sentry', () => {
  const error = new Error('Write failed');

  crashReports.reportError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

import Config from 'react-native-config';

import * as Sentry from '@sentry/react-native';

import { scrubText } from '@app/logger/scrubText';
import type { CrashReports } from '@app/services/types';

/** Installs the handlers for unhandled errors, rejections and native crashes. */
export function initializeCrashReports(): void {
  const dsn = Config.SENTRY_DSN?.trim();
  if (!dsn) return;

  Sentry.init({
    dsn,
    beforeSend: scrubEvent,
    // A native crash bypasses beforeSend, so its data sources are disabled.
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    enableCaptureFailedRequests: false,
    enableMemoryIntrospection: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    // Errors only: no sessions, traces or delivery statistics.
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    tracePropagationTargets: [],
    sendClientReports: false,
  });
}

function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  // The SDK merges native breadcrumbs with slice(-0), which keeps them all.
  delete event.breadcrumbs;
  // Holds every field of a thrown value that is not an Error.
  delete event.extra;
  delete event.request;
  delete event.user;
  event.message &&= scrubText(event.message);
  for (const exception of event.exception?.values ?? []) {
    exception.value &&= scrubText(exception.value);
  }
  return event;
}

/** Has no effect until `initializeCrashReports` has found a DSN. */
export const crashReports: CrashReports = {
  reportError(error) {
    Sentry.captureException(error);
  },
};

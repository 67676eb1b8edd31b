import { logger as reactNativeLogs } from 'react-native-logs';

import type { CrashReports } from '@app/services/types';

import { scrubText } from './scrubText';

const MAX_LINE_COUNT = 1000;
/** Per process. A full disk fails every write, each with its own message. */
const MAX_REPORT_COUNT = 20;

/** Every message passes through `scrubText`. */
export interface Logger {
  debug(message: string): void;
  info(message: string): void;
  warn(message: string): void;
  /** Also reports `cause`, or else `message`, once per distinct `message`. */
  error(message: string, cause?: unknown): void;
  /** The most recent lines, oldest first. */
  getLines(): readonly string[];
}

export function createLogger(crashReports: CrashReports): Logger {
  const lines: string[] = [];
  const reportedMessages = new Set<string>();
  const log = reactNativeLogs.createLogger({
    dateFormat: 'iso',
    stringifyFunc: scrubText,
    transport: ({ msg }) => {
      lines.push(msg);
      if (lines.length > MAX_LINE_COUNT) lines.shift();
    },
  });

  function logError(message: string, cause?: unknown): void {
    log.error(message);
    if (reportedMessages.has(message)) return;
    if (reportedMessages.size >= MAX_REPORT_COUNT) return;
    reportedMessages.add(message);
    crashReports.reportError(cause ?? new Error(message));
  }

  const { debug, info, warn } = log;
  return { debug, info, warn, error: logError, getLines: () => lines };
}

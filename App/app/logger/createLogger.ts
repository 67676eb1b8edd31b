import { logger as reactNativeLogs } from 'react-native-logs';

const MAX_LINE_COUNT = 1000;

/** Messages must not contain a token, code, e-mail address or position. */
export interface Logger {
  debug(message: string): void;
  info(message: string): void;
  warn(message: string): void;
  error(message: string): void;
  /** The most recent lines, oldest first. */
  getLines(): readonly string[];
}

export function createLogger(): Logger {
  const lines: string[] = [];
  const { debug, info, warn, error } = reactNativeLogs.createLogger({
    dateFormat: 'iso',
    transport: ({ msg }) => {
      lines.push(msg);
      if (lines.length > MAX_LINE_COUNT) lines.shift();
    },
  });
  return { debug, info, warn, error, getLines: () => lines };
}

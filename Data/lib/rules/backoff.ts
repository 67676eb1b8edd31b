import { MINUTE_MS, SECOND_MS } from '../time';

const FIRST_RETRY_DELAY_MS = 30 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;

/** The delay before the next upload attempt, after `attemptCount` failed ones. */
export function getRetryDelayMs(attemptCount: number): number {
  return Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1),
    MAX_RETRY_DELAY_MS,
  );
}

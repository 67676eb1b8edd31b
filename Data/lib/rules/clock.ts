import { MINUTE_MS, type Timestamp, toTimestamp } from '../time';

const EARLIEST_VALID_TIME_MS = Date.UTC(2010, 0, 1);
const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS;

/** Whether `occurredAt` can only have come from a tag whose clock is wrong. */
export function isClockInvalid(occurredAt: Timestamp, nowMs: number): boolean {
  const occurredAtMs = Date.parse(occurredAt);
  return (
    occurredAtMs < EARLIEST_VALID_TIME_MS ||
    occurredAtMs > nowMs + MAX_CLOCK_SKEW_MS
  );
}

/** Limits a phone's timestamp to the present, which is also its default. */
export function clampToPresent(
  timestamp: Timestamp | null | undefined,
  nowMs: number,
): Timestamp {
  const now = toTimestamp(nowMs);
  return timestamp != null && timestamp < now ? timestamp : now;
}

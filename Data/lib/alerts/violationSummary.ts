import { getThresholdExcess } from '../rules/thresholds';
import { type Timestamp, toTimestamp } from '../time';
import type { Violation, ViolationSummary, WorstViolation } from './types';

/** A violation from a tag with a wrong clock is grouped by its upload time. */
export function getGroupingTime(
  violation: Violation,
  nowMs: number,
): Timestamp {
  return violation.hasInvalidClock ? toTimestamp(nowMs) : violation.occurredAt;
}

export function summarizeViolation(
  violation: Violation,
  nowMs: number,
): ViolationSummary {
  const groupingTime = getGroupingTime(violation, nowMs);
  return {
    sensor: violation.sensor,
    startedAt: groupingTime,
    endedAt: groupingTime,
    violationCount: 1,
    lowestValue: violation.value,
    highestValue: violation.value,
    worstEventId: violation.id,
    worstExcess: getThresholdExcess(violation),
  };
}

export function mergeSummaries(
  current: ViolationSummary,
  added: ViolationSummary,
): ViolationSummary {
  return {
    sensor: current.sensor,
    startedAt:
      added.startedAt < current.startedAt ? added.startedAt : current.startedAt,
    endedAt: added.endedAt > current.endedAt ? added.endedAt : current.endedAt,
    violationCount: current.violationCount + added.violationCount,
    lowestValue: Math.min(current.lowestValue, added.lowestValue),
    highestValue: Math.max(current.highestValue, added.highestValue),
    ...pickWorstViolation(current, added),
  };
}

export function pickWorstViolation(
  current: WorstViolation,
  added: WorstViolation,
): WorstViolation {
  const { worstEventId, worstExcess } =
    added.worstExcess > current.worstExcess ? added : current;
  return { worstEventId, worstExcess };
}

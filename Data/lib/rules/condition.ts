import type { Measurement } from '../schemas/event';
import { SENSOR_RANGES } from '../schemas/sensor';
import type { Condition, Tag } from '../schemas/tag';
import { isFromEarlierTrip } from './evaluateEvent';
import { getHighestSeq } from './seqRanges';
import { getThresholdExcess, isWithinWarningMargin } from './thresholds';

export const LOW_BATTERY_PCT = 20;

export function isBatteryLow(batteryPct: number): boolean {
  return batteryPct < LOW_BATTERY_PCT;
}

export function computeCondition(tag: Tag): Condition {
  if (!hasBeenRead(tag)) return 'unknown';
  if (tag.conditionEvent?.isViolation) return 'violation';
  if (tag.conditionEvent || isBatteryLow(tag.batteryPct)) return 'warning';
  return 'ok';
}

/** The events of a reused tag's earlier trip say nothing about this one. */
function hasBeenRead(tag: Tag): boolean {
  const highestSeq = getHighestSeq(tag.storedSeqRanges);
  const hasEventOfThisTrip =
    highestSeq !== null &&
    !isFromEarlierTrip(tag, tag.sequenceEpoch, highestSeq);
  return tag.lastReadAt !== null || hasEventOfThisTrip;
}

export function refreshCondition(tag: Tag): Tag {
  return { ...tag, condition: computeCondition(tag) };
}

/**
 * Picks the measurement that best explains a condition: a violation before a
 * warning, the larger of two violations, the later of two warnings. The order
 * is transitive, so a batch that is applied again changes nothing.
 */
export function pickConditionEvent<Candidate extends Measurement>(
  current: Candidate | null,
  candidate: Candidate | null,
): Candidate | null {
  if (!candidate) return current;
  if (!candidate.isViolation && !isWithinWarningMargin(candidate)) {
    return current;
  }
  return !current || hasPrecedence(candidate, current) ? candidate : current;
}

function hasPrecedence(candidate: Measurement, current: Measurement): boolean {
  if (candidate.isViolation !== current.isViolation) {
    return candidate.isViolation;
  }
  if (candidate.isViolation) {
    return getRelativeExcess(candidate) > getRelativeExcess(current);
  }
  return candidate.occurredAt > current.occurredAt;
}

/** The excess as a fraction of the sensor's range, comparable across sensors. */
function getRelativeExcess(measurement: Measurement): number {
  const { min, max } = SENSOR_RANGES[measurement.sensor];
  return getThresholdExcess(measurement) / (max - min);
}

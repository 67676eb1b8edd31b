import { getThresholdExcess } from '../rules/thresholds';
import type { Measurement } from '../schemas/event';
import { MINUTE_MS, SECOND_MS } from '../time';

const MIN_INCIDENT_GAP_MS = 15 * MINUTE_MS;
const INCIDENT_GAP_INTERVAL_RATIO = 1.5;
const ESCALATION_RATIO = 2;

/** In binary floating point, 8.6 − 8 is slightly below 2 × (8.3 − 8). */
const EXCESS_TOLERANCE = 1e-9;

/** Violations of one sensor that are further apart belong to two incidents. */
export function getIncidentGapMs(loggingIntervalS: number): number {
  return Math.max(
    MIN_INCIDENT_GAP_MS,
    INCIDENT_GAP_INTERVAL_RATIO * loggingIntervalS * SECOND_MS,
  );
}

/** Whether `violation` crosses the other threshold, or doubles the known excess. */
export function isEscalation(
  violation: Measurement,
  known: { lowestValue: number; highestValue: number },
): boolean {
  const { value, thresholdMin, thresholdMax } = violation;
  const isAboveMax = thresholdMax !== null && value > thresholdMax;
  const knownExcess = isAboveMax
    ? getThresholdExcess({
        value: known.highestValue,
        thresholdMin: null,
        thresholdMax,
      })
    : getThresholdExcess({
        value: known.lowestValue,
        thresholdMin,
        thresholdMax: null,
      });
  return (
    getThresholdExcess(violation) + EXCESS_TOLERANCE >=
    ESCALATION_RATIO * knownExcess
  );
}

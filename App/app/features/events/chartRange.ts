import {
  HOUR_MS,
  type Incident,
  MAX_EPOCH_MS,
  type Timestamp,
  toTimestamp,
} from '@haulfinch/data';

const MIN_MARGIN_MS = 3 * HOUR_MS;
const MARGIN_RATIO = 0.25;

/** The event, or its whole incident, with some time before and after it. */
export function getChartRange(
  occurredAt: Timestamp,
  incident: Pick<Incident, 'startedAt' | 'endedAt'> | null,
) {
  // An event with an invalid clock lies outside its incident's time span.
  const span =
    incident &&
    incident.startedAt <= occurredAt &&
    occurredAt <= incident.endedAt
      ? incident
      : { startedAt: occurredAt, endedAt: occurredAt };
  const startMs = Date.parse(span.startedAt);
  const endMs = Date.parse(span.endedAt);
  const marginMs = Math.max(MIN_MARGIN_MS, (endMs - startMs) * MARGIN_RATIO);
  return {
    from: toTimestamp(Math.max(startMs - marginMs, 0)),
    to: toTimestamp(Math.min(endMs + marginMs, MAX_EPOCH_MS)),
  };
}

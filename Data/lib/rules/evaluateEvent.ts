import type { EvaluatedEvent, EventInput } from '../schemas/event';
import type { Tag } from '../schemas/tag';
import { isClockInvalid } from './clock';
import { getActiveThresholds } from './configuration';
import { getThresholdExcess } from './thresholds';

interface EvaluationContext {
  tag: Pick<Tag, 'thresholds' | 'setupTagSeq'>;
  sequenceEpoch: number;
  nowMs: number;
}

export function isFromEarlierTrip(
  { setupTagSeq }: Pick<Tag, 'setupTagSeq'>,
  sequenceEpoch: number,
  tagSeq: number,
): boolean {
  return sequenceEpoch === 0 && setupTagSeq !== null && tagSeq <= setupTagSeq;
}

/** Compares `event` with the tag's current thresholds, which it then keeps. */
export function evaluateEvent(
  event: EventInput,
  { tag, sequenceEpoch, nowMs }: EvaluationContext,
): EvaluatedEvent {
  const { tagSeq, sensor, value, occurredAt } = event;
  const { thresholdMin, thresholdMax } = getActiveThresholds(
    isFromEarlierTrip(tag, sequenceEpoch, tagSeq)
      ? { enabled: false }
      : tag.thresholds[sensor],
  );

  return {
    sequenceEpoch,
    tagSeq,
    sensor,
    value,
    thresholdMin,
    thresholdMax,
    isViolation: getThresholdExcess({ value, thresholdMin, thresholdMax }) > 0,
    occurredAt,
    hasInvalidClock: isClockInvalid(occurredAt, nowMs),
    lat: event.lat ?? null,
    lng: event.lng ?? null,
  };
}

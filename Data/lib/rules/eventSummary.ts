import { type EvaluatedEvent, measurementSchema } from '../schemas/event';
import type { SeqRange, Tag } from '../schemas/tag';
import type { Timestamp } from '../time';
import { pickConditionEvent, refreshCondition } from './condition';
import { getHighestSeq, mergeSeqRanges } from './seqRanges';

/**
 * Bounds the tag record. Events of a dropped range are uploaded again by the
 * next read-out and deduplicated by the server.
 */
const MAX_STORED_RANGE_COUNT = 200;

/** Everything that a batch of events of one epoch changes on its tag. */
export interface EventSummary {
  sequenceEpoch: number;
  seqRanges: SeqRange[];
  highestSeqOccurredAt: Timestamp;
  conditionEvent: Tag['conditionEvent'];
}

export function summarizeEvents(
  events: readonly EvaluatedEvent[],
): EventSummary | null {
  if (events.length === 0) return null;
  const highestEvent = events.reduce((highest, event) =>
    event.tagSeq > highest.tagSeq ? event : highest,
  );
  const conditionEvent = events.reduce<EvaluatedEvent | null>(
    pickConditionEvent,
    null,
  );
  return {
    sequenceEpoch: highestEvent.sequenceEpoch,
    seqRanges: mergeSeqRanges(events.map(({ tagSeq }) => [tagSeq, tagSeq])),
    highestSeqOccurredAt: highestEvent.occurredAt,
    conditionEvent: conditionEvent && measurementSchema.parse(conditionEvent),
  };
}

/** Idempotent, so the phone can apply a batch that the server already has. */
export function applyEventSummary(tag: Tag, summary: EventSummary): Tag {
  return refreshCondition({
    ...applySeqRanges(tag, summary),
    conditionEvent: pickConditionEvent(
      tag.conditionEvent,
      summary.conditionEvent,
    ),
  });
}

/** A duplicate counts as stored, but is not evaluated against newer thresholds. */
export function applyStoredEvents(
  tag: Tag,
  events: readonly EvaluatedEvent[],
  insertedEvents: readonly EvaluatedEvent[],
): Tag {
  const summary = summarizeEvents(events);
  if (!summary) return tag;
  if (insertedEvents.length < events.length) {
    summary.conditionEvent =
      summarizeEvents(insertedEvents)?.conditionEvent ?? null;
  }
  return applyEventSummary(tag, summary);
}

function applySeqRanges(tag: Tag, summary: EventSummary): Tag {
  if (summary.sequenceEpoch < tag.sequenceEpoch) return tag;

  const previousRanges =
    summary.sequenceEpoch === tag.sequenceEpoch ? tag.storedSeqRanges : [];
  const ranges = mergeSeqRanges([...previousRanges, ...summary.seqRanges]);
  const hasHighestSeqChanged =
    getHighestSeq(ranges) !== getHighestSeq(previousRanges);
  return {
    ...tag,
    sequenceEpoch: summary.sequenceEpoch,
    storedSeqRanges: ranges.slice(-MAX_STORED_RANGE_COUNT),
    highestSeqOccurredAt: hasHighestSeqChanged
      ? summary.highestSeqOccurredAt
      : tag.highestSeqOccurredAt,
  };
}

import {
  applyEventSummary,
  applyPosition,
  clampToPresent,
  summarizeEvents,
  type Tag,
} from '@haulfinch/data';

import type { BatchEvent, IngestContext } from './types';

/** Returns the tag after the batch. Both lists are in time order. */
export function applyEventsToTag(
  { tag, nowMs }: IngestContext,
  events: readonly BatchEvent[],
  insertedEvents: readonly BatchEvent[],
): Tag {
  const summary = summarizeEvents(events);
  if (!summary) return tag;

  if (insertedEvents.length < events.length) {
    // A duplicate counts as stored, but must not be judged by newer thresholds.
    summary.conditionEvent =
      summarizeEvents(insertedEvents)?.conditionEvent ?? null;
  }
  const updatedTag = applyEventSummary(tag, summary);

  const event = insertedEvents.findLast(
    ({ lat, hasInvalidClock }) => lat !== null && !hasInvalidClock,
  );
  if (!event || event.lat === null || event.lng === null) return updatedTag;
  return applyPosition(
    updatedTag,
    { lat: event.lat, lng: event.lng },
    clampToPresent(event.occurredAt, nowMs),
  );
}

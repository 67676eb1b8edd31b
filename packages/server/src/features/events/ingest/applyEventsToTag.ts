import {
  applyPosition,
  applyStoredEvents,
  clampToPresent,
  type Tag,
} from '@haulfinch/data';

import type { BatchEvent, IngestContext } from './types';

/** Returns the tag after the batch. Both lists are in time order. */
export function applyEventsToTag(
  { tag, nowMs }: IngestContext,
  events: readonly BatchEvent[],
  insertedEvents: readonly BatchEvent[],
): Tag {
  const updatedTag = applyStoredEvents(tag, events, insertedEvents);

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

import type { Position } from '../schemas/location';
import type { Tag } from '../schemas/tag';
import { MINUTE_MS, SECOND_MS, type Timestamp } from '../time';

/** The oldest phone position that still counts as the current one. */
export const MAX_POSITION_AGE_MS = 60 * SECOND_MS;

export const EVENT_POSITION_WINDOW_MS = 10 * MINUTE_MS;

export function isWithinPositionWindow(
  occurredAt: Timestamp,
  readAtMs: number,
): boolean {
  return (
    Math.abs(readAtMs - Date.parse(occurredAt)) <= EVENT_POSITION_WINDOW_MS
  );
}

/** An event takes the phone's position only if it occurred near `readAtMs`. */
export function getEventPosition(
  occurredAt: Timestamp,
  phonePosition: Position | null,
  readAtMs: number,
): Position | null {
  if (!phonePosition || !isWithinPositionWindow(occurredAt, readAtMs))
    return null;
  return { lat: phonePosition.lat, lng: phonePosition.lng };
}

/** Moves the tag to `position`, unless it has a position that is newer. */
export function applyPosition(
  tag: Tag,
  { lat, lng }: Position,
  recordedAt: Timestamp,
): Tag {
  if (tag.lastPositionAt && recordedAt < tag.lastPositionAt) return tag;
  return {
    ...tag,
    lastLat: lat,
    lastLng: lng,
    lastPositionAt: recordedAt,
    lastSeenAt: recordedAt > tag.lastSeenAt ? recordedAt : tag.lastSeenAt,
  };
}

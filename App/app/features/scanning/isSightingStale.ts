import { type Sighting, SIGHTING_STALE_AFTER_MS } from '@haulfinch/tag-client';

/** Whether the tag counts as out of range at `nowMs`. */
export function isSightingStale(
  { seenAtMs }: Sighting,
  nowMs: number,
): boolean {
  return nowMs - seenAtMs >= SIGHTING_STALE_AFTER_MS;
}

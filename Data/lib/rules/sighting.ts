import type { SightingBatch } from '../contracts/sightings';
import type { Tag } from '../schemas/tag';
import type { Timestamp } from '../time';
import { refreshCondition } from './condition';
import { applyPosition } from './position';

/** Idempotent, and never replaces a newer value. */
export function applySighting(
  tag: Tag,
  { seenAt, position }: Pick<SightingBatch, 'seenAt' | 'position'>,
  batteryPct: number,
): Tag {
  const seenTag = refreshCondition({
    ...tag,
    ...getSightingChanges(tag, seenAt, batteryPct),
  });
  return position ? applyPosition(seenTag, position, seenAt) : seenTag;
}

export function getSightingChanges(
  tag: Tag,
  seenAt: Timestamp,
  batteryPct: number | null | undefined,
): Partial<Tag> {
  const lastSeenAt = seenAt > tag.lastSeenAt ? seenAt : tag.lastSeenAt;
  const hasNewerBattery = tag.lastBatteryAt > seenAt;
  if (batteryPct == null || hasNewerBattery) return { lastSeenAt };
  return { lastSeenAt, batteryPct, lastBatteryAt: seenAt };
}

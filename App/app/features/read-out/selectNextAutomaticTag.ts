import { MINUTE_MS, type Tag } from '@haulfinch/data';
import type { Sighting } from '@haulfinch/tag-client';

import { isSightingStale } from '@app/features/scanning/isSightingStale';
import { selectSightings } from '@app/features/scanning/slice';
import { selectTagsByDeviceId } from '@app/features/tags/selectors';
import type { RootState } from '@app/redux/types';

import {
  type ReadOutResult,
  selectIsTagOpen,
  selectReadOutResult,
} from './slice';

const RETRY_INTERVAL_MS = MINUTE_MS;
const REPEAT_INTERVAL_MS = 15 * MINUTE_MS;

interface Candidate {
  tag: Tag;
  sighting: Sighting;
  lastResult: ReadOutResult | undefined;
}

/** The tag that most needs a read-out that nobody has asked for, if any does. */
export function selectNextAutomaticTag(
  state: RootState,
  nowMs: number,
): Tag | undefined {
  const tags = selectTagsByDeviceId(state);
  const candidates: Candidate[] = [];
  for (const sighting of selectSightings(state)) {
    if (!sighting.hasViolation && !sighting.isUnconfigured) continue;
    const tag = tags.get(sighting.deviceId);
    if (!tag || isSightingStale(sighting, nowMs)) continue;
    if (selectIsTagOpen(state, tag.deviceId)) continue;

    const lastResult = selectReadOutResult(state, tag);
    candidates.push({ tag, sighting, lastResult });
  }
  return candidates
    .filter(candidate => isReadOutDue(candidate, nowMs))
    .sort(compareCandidates)[0]?.tag;
}

function isReadOutDue(candidate: Candidate, nowMs: number): boolean {
  const { tag, sighting, lastResult } = candidate;
  const hasElapsed = (sinceMs: number, intervalMs: number) =>
    Math.abs(nowMs - sinceMs) >= intervalMs;

  if (lastResult?.failure || sighting.isUnconfigured) {
    return hasElapsed(lastResult?.endedAtMs ?? 0, RETRY_INTERVAL_MS);
  }
  if (hasUnreadViolation(candidate)) return true;
  // A colleague's read-out counts too.
  const lastReadAtMs = tag.lastReadAt ? Date.parse(tag.lastReadAt) : 0;
  return (
    hasElapsed(lastReadAtMs, REPEAT_INTERVAL_MS) &&
    hasElapsed(lastResult?.endedAtMs ?? 0, REPEAT_INTERVAL_MS)
  );
}

/** The flag can outlive its event, so one complete read-out is enough. */
function hasUnreadViolation({ tag, sighting, lastResult }: Candidate): boolean {
  const isFlagRead =
    lastResult?.wasViolationAdvertised && lastResult.isComplete;
  return sighting.hasViolation && tag.condition !== 'violation' && !isFlagRead;
}

/** Unread violations first; then the tag whose last attempt is the oldest. */
function compareCandidates(left: Candidate, right: Candidate): number {
  return (
    Number(isUrgent(right)) - Number(isUrgent(left)) ||
    (left.lastResult?.endedAtMs ?? 0) - (right.lastResult?.endedAtMs ?? 0)
  );
}

/** Tags that keep failing lose their priority, or they would starve the rest. */
function isUrgent(candidate: Candidate): boolean {
  return (
    hasUnreadViolation(candidate) && candidate.lastResult?.failure !== 'tagLost'
  );
}

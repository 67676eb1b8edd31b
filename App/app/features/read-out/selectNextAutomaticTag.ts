import { MINUTE_MS, type Tag } from '@haulfinch/data';
import type { Sighting } from '@haulfinch/tag-client';

import { isSightingStale } from '@app/features/scanning/isSightingStale';
import { selectSightings } from '@app/features/scanning/slice';
import { selectIsWrittenSinceReadOut } from '@app/features/tag-operations/slice';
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
    const { deviceId, hasViolation, isUnconfigured } = sighting;
    // A write clears the flag of a violation that was logged moments before it.
    const mayHideViolation = selectIsWrittenSinceReadOut(state, deviceId);
    if (!hasViolation && !isUnconfigured && !mayHideViolation) continue;
    const tag = tags.get(deviceId);
    if (
      !tag ||
      isSightingStale(sighting, nowMs) ||
      selectIsTagOpen(state, deviceId)
    )
      continue;

    candidates.push({
      tag,
      sighting,
      lastResult: selectReadOutResult(state, tag),
    });
  }
  return candidates
    .filter(candidate => isReadOutDue(candidate, nowMs))
    .sort(compareCandidates)[0]?.tag;
}

function isReadOutDue(candidate: Candidate, nowMs: number): boolean {
  const { tag, sighting, lastResult } = candidate;
  if (hasUnreadViolation(candidate)) return true;
  if (lastResult) {
    return (
      Math.abs(nowMs - lastResult.endedAtMs) >=
      getIntervalMs(candidate, lastResult)
    );
  }
  if (!sighting.hasViolation || !tag.lastReadAt) return true;
  return Math.abs(nowMs - Date.parse(tag.lastReadAt)) >= REPEAT_INTERVAL_MS;
}

function getIntervalMs(
  { tag, sighting }: Candidate,
  result: ReadOutResult,
): number {
  // The violation is stored, and a retry would meet the same corrupt record.
  const isLogCorrupt =
    result.failure === 'invalidData' &&
    result.newEventCount === 0 &&
    tag.condition === 'violation';
  const needsRetry =
    (result.failure && !isLogCorrupt) || sighting.isUnconfigured;
  return needsRetry ? RETRY_INTERVAL_MS : REPEAT_INTERVAL_MS;
}

/** True until this phone has tried once since the flag was raised. */
function hasUnreadViolation({ tag, sighting, lastResult }: Candidate): boolean {
  if (!sighting.hasViolation) return false;
  return lastResult
    ? !lastResult.wasViolationAdvertised
    : tag.condition !== 'violation';
}

/** Unread violations first. Then the oldest attempt, so that no tag starves. */
function compareCandidates(left: Candidate, right: Candidate): number {
  return (
    Number(hasUnreadViolation(right)) - Number(hasUnreadViolation(left)) ||
    (left.lastResult?.endedAtMs ?? 0) - (right.lastResult?.endedAtMs ?? 0)
  );
}

import { v7 as createUuid } from 'uuid';

import {
  MAX_BATCH_SIZE,
  MINUTE_MS,
  SECOND_MS,
  type SightingBatch,
  splitIntoChunks,
  toTimestamp,
} from '@haulfinch/data';
import type { Sighting } from '@haulfinch/tag-client';

import { selectAccountId } from '@app/features/auth/slice';
import { requestPosition } from '@app/features/scanning/requestPosition';
import { selectTagsByDeviceId } from '@app/features/tags/selectors';
import { sightingBatchQueued } from '@app/features/tags/slice';
import { enqueueUpload } from '@app/features/uploads/enqueueUpload';
import type { AppThunk } from '@app/redux/types';

import { planRound } from './planRound';
import { clockSetBack, positionRequested, roundQueued } from './slice';

const MAX_POSITION_DELAY_MS = 10 * SECOND_MS;

/** Keeps GPS from running continuously where it has no reception. */
const POSITION_RETRY_INTERVAL_MS = MINUTE_MS;

/** Queues the registered tags among `sightings` that are due, with one position. */
export function reportSightings(
  sightings: readonly Sighting[],
  nowMs: number,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (nowMs < getState().sightings.lastRoundAtMs)
      dispatch(clockSetBack(nowMs));

    const accountId = selectAccountId(getState());
    const tagsByDeviceId = selectTagsByDeviceId(getState());
    const tagsInRange = sightings.flatMap(({ deviceId, batteryPct }) => {
      const tag = tagsByDeviceId.get(deviceId);
      return tag ? { tagId: tag.id, deviceId, batteryPct } : [];
    });
    const { isPeriodic, dueTags, tagsWithoutFix } = planRound(
      tagsInRange,
      getState().sightings,
      nowMs,
    );
    const isRetryDue =
      tagsWithoutFix.length > 0 &&
      Math.abs(nowMs - getState().sightings.positionRequestedAtMs) >=
        POSITION_RETRY_INTERVAL_MS;
    if (dueTags.length === 0 && !isRetryDue) return;

    dispatch(positionRequested(nowMs));
    const position = await dispatch(requestPositionAt(nowMs));
    const hasFix = position !== null;
    const reportedTags = hasFix ? [...dueTags, ...tagsWithoutFix] : dueTags;
    for (const tags of splitIntoChunks(reportedTags, MAX_BATCH_SIZE)) {
      if (selectAccountId(getState()) !== accountId) return;
      const sightingBatch: SightingBatch = {
        id: createUuid(),
        seenAt: toTimestamp(nowMs),
        position,
        sightings: tags.map(({ tagId, batteryPct }) => ({ tagId, batteryPct })),
      };
      await dispatch(
        enqueueUpload(
          { kind: 'sightings', batchId: sightingBatch.id },
          { sightingBatch },
        ),
      );
      dispatch(sightingBatchQueued(sightingBatch));
      const deviceIds = tags.map(tag => tag.deviceId);
      dispatch(roundQueued({ deviceIds, nowMs, hasFix, isPeriodic }));
    }
  };
}

function requestPositionAt(
  seenAtMs: number,
): AppThunk<Promise<SightingBatch['position']>> {
  return async dispatch => {
    const position = await dispatch(requestPosition());
    // A request that was suspended with the app resolves at another location.
    if (!position || Date.now() - seenAtMs > MAX_POSITION_DELAY_MS) return null;
    const { lat, lng, accuracyM } = position;
    return { lat, lng, accuracyM };
  };
}

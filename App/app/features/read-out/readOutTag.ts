import { pickConfiguration, type Tag } from '@haulfinch/data';

import { selectSighting } from '@app/features/scanning/selectors';
import { runTagOperation } from '@app/features/tag-operations/runTagOperation';
import { selectTag } from '@app/features/tags/selectors';
import type { AppThunk } from '@app/redux/types';

import { createReadOutSink } from './createReadOutSink';
import { readOutEnded, type ReadOutResult } from './slice';

/** A tag that has lost its settings also gets the stored ones back. */
export function readOutTag(
  tag: Tag,
  { isAutomatic = false } = {},
): AppThunk<Promise<ReadOutResult>> {
  return async (dispatch, getState, { tagClient }) => {
    const { deviceId } = tag;
    const sighting = selectSighting(getState(), deviceId);
    const wasUnconfigured = sighting?.isUnconfigured === true;
    const { sink, totals } = dispatch(createReadOutSink(tag));

    const { failure = null } = await dispatch(
      runTagOperation<unknown>({ deviceId, isAutomatic }, options =>
        wasUnconfigured
          ? tagClient.configure(deviceId, pickConfiguration(tag), sink, options)
          : tagClient.readOut(deviceId, sink, options),
      ),
    );
    const result: ReadOutResult = {
      ...totals,
      deviceId,
      failure,
      isAutomatic,
      wasViolationAdvertised: sighting?.hasViolation === true,
      wasUnconfigured,
      configuredAt: (selectTag(getState(), tag.id) ?? tag).configuredAt,
      endedAtMs: Date.now(),
    };
    dispatch(readOutEnded(result));
    return result;
  };
}

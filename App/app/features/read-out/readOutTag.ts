import { pickConfiguration, type Tag } from '@haulfinch/data';
import type { OperationOptions } from '@haulfinch/tag-client';

import { selectSighting } from '@app/features/scanning/selectors';
import { isCorruptDataError } from '@app/features/tag-operations/isCorruptDataError';
import { runTagOperation } from '@app/features/tag-operations/runTagOperation';
import { selectTag } from '@app/features/tags/selectors';
import type { AppThunk } from '@app/redux/types';

import { createReadOutSink } from './createReadOutSink';
import { readOutEnded, type ReadOutResult, selectReadOutResult } from './slice';

/** A tag that holds no valid configuration also gets the stored one back. */
export function readOutTag(
  tag: Tag,
  { isAutomatic = false } = {},
): AppThunk<Promise<ReadOutResult>> {
  return async (dispatch, getState, { tagClient }) => {
    const { deviceId } = tag;
    const startedAtMs = Date.now();
    const sighting = selectSighting(getState(), deviceId);
    const getTag = () => selectTag(getState(), tag.id) ?? tag;
    const { sink, totals } = dispatch(createReadOutSink(tag));

    async function restoreConfiguration(options: OperationOptions) {
      if (!totals.wasUnconfigured) return;
      await tagClient.configure(
        deviceId,
        pickConfiguration(getTag()),
        null,
        options,
      );
    }

    const { failure = null } = await dispatch(
      runTagOperation({ deviceId, isAutomatic }, async options => {
        try {
          await tagClient.readOut(deviceId, sink, options);
        } catch (error) {
          if (isCorruptDataError(error)) await restoreConfiguration(options);
          throw error;
        }
        await restoreConfiguration(options);
      }),
    );

    // A read-out that had to wait for another one must not hide what that found.
    const previous = selectReadOutResult(getState(), getTag());
    const isRedundant = !failure && totals.newEventCount === 0;
    if (isRedundant && previous?.isComplete && previous.endedAtMs > startedAtMs)
      return previous;

    const result: ReadOutResult = {
      ...totals,
      deviceId,
      failure,
      isAutomatic,
      wasViolationAdvertised: sighting?.hasViolation === true,
      configuredAt: getTag().configuredAt,
      endedAtMs: Date.now(),
    };
    dispatch(readOutEnded(result));
    return result;
  };
}

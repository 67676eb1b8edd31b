import type { Tag } from '@haulfinch/data';

import { runTagOperation } from '@app/features/tag-operations/runTagOperation';
import type { AppThunk } from '@app/redux/types';

import { createReadOutSink } from './createReadOutSink';
import { readOutEnded, type ReadOutResult } from './slice';

export function readOutTag(tag: Tag): AppThunk<Promise<ReadOutResult>> {
  return async (dispatch, _getState, { tagClient }) => {
    const { deviceId } = tag;
    const { sink, totals } = dispatch(createReadOutSink(tag));
    const { failure } = await dispatch(
      runTagOperation(deviceId, options =>
        tagClient.readOut(deviceId, sink, options),
      ),
    );
    const result = { ...totals, deviceId, failure: failure ?? null };
    dispatch(readOutEnded(result));
    return result;
  };
}

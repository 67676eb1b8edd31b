import type { Tag } from '@haulfinch/data';

import { cancelTagOperation } from '@app/features/tag-operations/runTagOperation';
import type { OperationFailure } from '@app/features/tag-operations/types';
import { selectTag } from '@app/features/tags/selectors';
import { selectIsForeground } from '@app/redux/deviceSlice';
import type { AppThunk } from '@app/redux/types';

import {
  type BulkItem,
  bulkItemEnded,
  bulkReadOutEnded,
  bulkReadOutStarted,
  bulkStopRequested,
  isBulkItemRead,
  selectBulkItems,
  selectIsBulkReadOutRunning,
} from './bulkSlice';
import { readOutTag } from './readOutTag';

/** These would fail every following tag too. */
const PHONE_FAILURES: (OperationFailure | null)[] = [
  'bluetoothOff',
  'bluetoothDenied',
  'saveFailed',
];

export function startBulkReadOut(tags: Tag[]): AppThunk<Promise<void>> {
  return runBulkReadOut(tags.map(tag => ({ tag, result: null })));
}

/** Reads the tags that failed or were not reached. */
export function retryBulkReadOut(): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const items = selectBulkItems(getState()).map(item =>
      isBulkItemRead(item) ? item : { ...item, result: null },
    );
    return dispatch(runBulkReadOut(items));
  };
}

export function stopBulkReadOut(): AppThunk {
  return (dispatch, getState) => {
    const currentItem = selectBulkItems(getState()).find(item => !item.result);
    if (!currentItem || !selectIsBulkReadOutRunning(getState())) return;
    dispatch(bulkStopRequested());
    dispatch(cancelTagOperation(currentItem.tag.deviceId));
  };
}

function runBulkReadOut(items: BulkItem[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectIsBulkReadOutRunning(getState())) return;
    dispatch(bulkReadOutStarted(items));
    for (const { tag } of items.filter(item => !item.result)) {
      const state = getState();
      if (state.bulkReadOut.status !== 'running' || !selectIsForeground(state))
        break;
      const result = await dispatch(
        readOutTag(selectTag(state, tag.id) ?? tag),
      );
      dispatch(bulkItemEnded(result));
      if (PHONE_FAILURES.includes(result.failure)) break;
    }
    dispatch(bulkReadOutEnded());
  };
}

import {
  scanCycleCompleted,
  tagsDiscovered,
} from '@app/features/scanning/slice';
import {
  compareStatuses,
  compareTitles,
} from '@app/features/tags/list/compareTagItems';
import type { AppStartListening, RootState } from '@app/redux/types';

import {
  type NearbyItem,
  selectNearbyItemsByDeviceId,
  selectUnfilteredNearbyRows,
} from './selectors';
import { rowsOrdered, selectOrderedDeviceIds } from './slice';

export function addNearbyListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: scanCycleCompleted,
    effect: (_action, { dispatch, getState }) => {
      // Starting from the previous order makes the sort nearly linear.
      const rows = [
        ...selectUnfilteredNearbyRows(getState()),
        ...selectUnlistedRows(getState()),
      ];
      dispatch(rowsOrdered(getSortedDeviceIds(rows)));
    },
  });

  startListening({
    actionCreator: tagsDiscovered,
    effect: (_action, { dispatch, getState }) => {
      const listedIds = selectOrderedDeviceIds(getState());
      const newIds = getSortedDeviceIds(selectUnlistedRows(getState()));
      if (newIds.length > 0) dispatch(rowsOrdered([...listedIds, ...newIds]));
    },
  });
}

function selectUnlistedRows(state: RootState): NearbyItem[] {
  const listedIds = new Set(selectOrderedDeviceIds(state));
  return [...selectNearbyItemsByDeviceId(state).values()].filter(
    ({ deviceId }) => !listedIds.has(deviceId),
  );
}

function getSortedDeviceIds(rows: NearbyItem[]): string[] {
  return rows.sort(compareRows).map(row => row.deviceId);
}

/** Unregistered tags have no names, so they sort by signal level, strongest first. */
function compareRows(left: NearbyItem, right: NearbyItem): number {
  return (
    compareStatuses(left, right) ||
    Number(left.isStale) - Number(right.isStale) ||
    (left.tagId === null ? right.signalLevel - left.signalLevel : 0) ||
    compareTitles(left, right)
  );
}

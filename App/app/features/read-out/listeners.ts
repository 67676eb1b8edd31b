import { isAnyOf } from '@reduxjs/toolkit';

import { selectIsScanning } from '@app/features/scanning/selectors';
import {
  scanCycleCompleted,
  tagsDiscovered,
} from '@app/features/scanning/slice';
import { selectIsAnyOperationRunning } from '@app/features/tag-operations/slice';
import type { AppStartListening } from '@app/redux/types';

import { selectIsBulkReadOutRunning } from './bulkSlice';
import { readOutTag } from './readOutTag';
import { selectNextAutomaticTag } from './selectNextAutomaticTag';
import { readOutEnded } from './slice';

/** Starts automatic read-outs, one at a time, whenever the radio is idle. */
export function addReadOutListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(scanCycleCompleted, tagsDiscovered, readOutEnded),
    effect: async (_action, { dispatch, getState }) => {
      const state = getState();
      const isBusy =
        selectIsAnyOperationRunning(state) || selectIsBulkReadOutRunning(state);
      if (isBusy || !selectIsScanning(state)) return;

      const tag = selectNextAutomaticTag(state, Date.now());
      if (tag) await dispatch(readOutTag(tag, { isAutomatic: true }));
    },
  });
}

import type { AppThunk } from '@app/redux/types';

import { getUploadIds } from './getUploadIds';
import {
  indexReconciled,
  queueRestored,
  queueRestoreFailed,
  tagAliasesAdded,
} from './slice';
import {
  CorruptRowError,
  listUploadIds,
  readTagAliases,
  readUploadRow,
} from './uploadStorage';

/** Loads what storage can read. Never rejects; a listener repeats it after a failure. */
export function restoreQueue(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { storage }, logger }) => {
    try {
      const isComplete = await dispatch(reconcileIndex());
      dispatch(tagAliasesAdded(await readTagAliases(storage)));
      dispatch(isComplete ? queueRestored() : queueRestoreFailed());
    } catch (error) {
      logger.error(`Restoring the upload queue failed: ${String(error)}`);
      dispatch(queueRestoreFailed());
    }
  };
}

/** Reads only unlisted rows. Resolves to false if one must be read again. */
function reconcileIndex(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services: { storage }, logger }) => {
    const knownIds = getUploadIds(getState().uploads);
    const storedIds = new Set(await listUploadIds(storage));
    const unlistedRows = [];
    let isComplete = true;
    for (const id of storedIds) {
      if (knownIds.has(id)) continue;
      try {
        const row = await readUploadRow(storage, id);
        if (!row) continue;
        const { upload, rejectionReason } = row;
        unlistedRows.push({ upload, rejectionReason });
      } catch (error) {
        logger.error(`Restoring upload ${id} failed: ${String(error)}`);
        if (!(error instanceof CorruptRowError)) isComplete = false;
      }
    }
    const staleIds = [...knownIds].filter(id => !storedIds.has(id));
    dispatch(indexReconciled({ unlistedRows, staleIds }));
    return isComplete;
  };
}

import type { AppThunk } from '@app/redux/types';

import { queueRestored } from './slice';
import type { PendingUpload } from './types';
import { listUploadIds, readTagAliases, readUploadRow } from './uploadStorage';

/** Reconciles the index with the storage rows, reading only unlisted rows. */
export function restoreQueue(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { storage }, logger }) => {
    const { pendingUploads, rejectedUploads } = getState().uploads;
    const indexedIds = new Set([
      ...pendingUploads.map(upload => upload.id),
      ...rejectedUploads.map(({ upload }) => upload.id),
    ]);

    try {
      const storedIds = new Set(await listUploadIds(storage));
      const unlistedUploads: PendingUpload[] = [];
      for (const id of storedIds) {
        if (indexedIds.has(id)) continue;
        const row = await readUploadRow(storage, id);
        if (row) unlistedUploads.push(row.upload);
      }
      const staleIds = [...indexedIds].filter(id => !storedIds.has(id));
      const tagAliases = await readTagAliases(storage);
      dispatch(queueRestored({ unlistedUploads, staleIds, tagAliases }));
    } catch (error) {
      logger.error(`Restoring the upload queue failed: ${String(error)}`);
    }
  };
}

import type { UnknownAction } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';

import { SECOND_MS } from '@haulfinch/data';

import { sessionEnded } from '@app/features/auth/slice';
import { uploadSent } from '@app/features/uploads/slice';
import { foregroundChanged, selectIsForeground } from '@app/redux/deviceSlice';
import type {
  AppDependencies,
  AppStartListening,
  RootState,
} from '@app/redux/types';
import { waitForTimeout } from '@app/utils/waitForTimeout';

import { tagsSlice, type TagsState } from './slice';
import { splitIntoShards, type TagShard, writeTagShards } from './tagCache';

const WRITE_INTERVAL_MS = 5 * SECOND_MS;

/** Persists the tags. redux-persist would rewrite all of them as one row. */
export function addTagCacheListeners(startListening: AppStartListening): void {
  let storedShards: TagShard[] = [];
  let lastWrite = Promise.resolve();
  let lastWriteAtMs = 0;

  async function writeCache(
    tags: TagsState,
    { services, logger }: AppDependencies,
  ) {
    const shards = splitIntoShards(tags);
    try {
      await writeTagShards(services.storage, shards, storedShards);
      storedShards = shards;
    } catch (error) {
      logger.error(`Writing the tag cache failed: ${String(error)}`);
      storedShards = [];
    }
  }

  startListening({
    predicate: isTagsRehydration,
    effect: (_action, { getState }) => {
      const { tags } = getState();
      if (tags.isListLoaded) storedShards = splitIntoShards(tags);
    },
  });

  startListening({
    predicate: isWriteNeeded,
    effect: async (action, listenerApi) => {
      listenerApi.cancelActiveListeners();
      const { getState, extra, signal } = listenerApi;
      const { tags } = getState();
      const delayMs = WRITE_INTERVAL_MS - Math.abs(Date.now() - lastWriteAtMs);
      // Timers stop in the background, and sign-out erases the tags at once.
      const isThrottled =
        delayMs > 0 &&
        !isUserChangeSent(action) &&
        tags.accountId &&
        selectIsForeground(getState());
      if (isThrottled && !(await waitForTimeout(delayMs, signal))) return;

      lastWriteAtMs = Date.now();
      lastWrite = lastWrite.then(() => writeCache(tags, extra));
    },
  });
}

/** The queue has just dropped the phone's only stored copy of the change. */
function isUserChangeSent(action: UnknownAction): boolean {
  return (
    uploadSent.match(action) &&
    ['registration', 'edit'].includes(action.payload.upload.kind)
  );
}

function isTagsRehydration(action: UnknownAction): boolean {
  return action.type === REHYDRATE && action.key === tagsSlice.name;
}

function isWriteNeeded(
  action: UnknownAction,
  { tags }: RootState,
  { tags: previousTags }: RootState,
): boolean {
  if (sessionEnded.match(action)) return true;
  if (foregroundChanged.match(action)) return tags.isListLoaded;
  return (
    !isTagsRehydration(action) &&
    (tags.tagsById !== previousTags.tagsById ||
      tags.isListLoaded !== previousTags.isListLoaded)
  );
}

import {
  getStoredState,
  type PersistConfig,
  type PersistedState,
} from 'redux-persist';

import type { Tag } from '@haulfinch/data';

import type { KeyValueStorage } from '@app/services/types';

import type { TagsState } from './slice';

const ROW_KEY_PREFIX = 'tagCache:';

/** Android cannot read a row over 2 MB. 5,000 tags make rows of about 150 kB. */
const SHARD_COUNT = 32;

/** One storage row. */
export interface TagShard {
  accountId: string | null;
  isListLoaded: boolean;
  tags: Tag[];
}

/** redux-persist's `getStoredState` for the slice: its own row plus the shards. */
export async function readStoredTagsState(config: PersistConfig<TagsState>) {
  const state = (await getStoredState(config)) as
    (PersistedState & Pick<TagsState, 'accountId'>) | undefined;
  if (!state) return undefined;

  const shards = await Promise.all(
    Array.from({ length: SHARD_COUNT }, async (_, shardIndex) => {
      // An unreadable shard costs only its own tags, until the next refresh.
      const shard = await readTagShard(config.storage, shardIndex).catch(
        () => null,
      );
      return shard?.accountId === state.accountId ? shard : null;
    }),
  );
  return {
    ...state,
    tagsById: Object.fromEntries(
      shards.flatMap(shard => shard?.tags ?? []).map(tag => [tag.id, tag]),
    ),
    isListLoaded: shards.every(shard => shard?.isListLoaded),
  };
}

async function readTagShard(
  storage: Pick<KeyValueStorage, 'getItem'>,
  shardIndex: number,
) {
  const json = await storage.getItem(ROW_KEY_PREFIX + shardIndex);
  // The tags were validated on receipt, so a launch skips the schema.
  return json === null ? null : (JSON.parse(json) as TagShard);
}

/** Writes those of `shards` that differ from `storedShards`. */
export async function writeTagShards(
  storage: KeyValueStorage,
  shards: readonly TagShard[],
  storedShards: readonly TagShard[],
): Promise<void> {
  for (const [shardIndex, shard] of shards.entries()) {
    const storedShard = storedShards[shardIndex];
    if (storedShard && isSameShard(shard, storedShard)) continue;
    await storage.setItem(ROW_KEY_PREFIX + shardIndex, JSON.stringify(shard));
  }
}

export function splitIntoShards({
  accountId,
  isListLoaded,
  tagsById,
}: TagsState) {
  const shards = Array.from({ length: SHARD_COUNT }, (): TagShard => ({
    accountId,
    isListLoaded,
    tags: [],
  }));
  for (const tag of Object.values(tagsById)) {
    // The last byte of a UUID is random.
    const shardIndex = parseInt(tag.id.slice(-2), 16) % SHARD_COUNT;
    shards[shardIndex]?.tags.push(tag);
  }
  return shards;
}

function isSameShard(left: TagShard, right: TagShard): boolean {
  return (
    left.accountId === right.accountId &&
    left.isListLoaded === right.isListLoaded &&
    left.tags.length === right.tags.length &&
    left.tags.every((tag, index) => tag === right.tags[index])
  );
}

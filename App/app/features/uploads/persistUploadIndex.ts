import { persistReducer } from 'redux-persist';

import { SECOND_MS } from '@haulfinch/data';

import type { KeyValueStorage } from '@app/services/types';

import { uploadsSlice } from './slice';
import type { PendingUpload } from './types';

const WRITE_INTERVAL_MS = SECOND_MS;
/** Android cannot read a row over 2 MB, which is about 3,000 entries. */
const SHARD_COUNT = 32;

interface UploadIndex {
  pendingUploads: PendingUpload[];
}

/** The slice's reducer, with `pendingUploads` persisted as the queue's index. */
export function persistUploadIndex(storage: KeyValueStorage) {
  const config = {
    key: uploadsSlice.name,
    storage: createShardedStorage(storage),
    whitelist: ['pendingUploads'],
    serialize: false,
    deserialize: false,
    throttle: WRITE_INTERVAL_MS,
    timeout: 0,
  };
  return persistReducer(config, uploadsSlice.reducer);
}

/**
 * Writes only the shards that changed. They need not agree with each other:
 * `restoreQueue` corrects a stale or unreadable one from the uploads' own rows.
 */
function createShardedStorage(storage: KeyValueStorage) {
  /** Null where the row's content is unknown. */
  let storedShards: (PendingUpload[] | null)[] = [];

  async function writeShard(
    key: string,
    shard: PendingUpload[],
    shardIndex: number,
  ) {
    storedShards[shardIndex] = shard;
    try {
      await storage.setItem(`${key}:${shardIndex}`, JSON.stringify(shard));
    } catch (error) {
      storedShards[shardIndex] = null;
      throw error;
    }
  }

  return {
    async getItem(key: string): Promise<UploadIndex> {
      storedShards = await Promise.all(
        getShardKeys(key).map(shardKey => readShard(storage, shardKey)),
      );
      return { pendingUploads: storedShards.flatMap(shard => shard ?? []) };
    },
    async setItem(key: string, { pendingUploads }: UploadIndex) {
      const writes = splitIntoShards(pendingUploads).flatMap(
        (shard, shardIndex) =>
          isSameShard(shard, storedShards[shardIndex])
            ? []
            : writeShard(key, shard, shardIndex),
      );
      await Promise.all(writes);
    },
    async removeItem(key: string) {
      storedShards = [];
      await Promise.all(
        getShardKeys(key).map(shardKey => storage.removeItem(shardKey)),
      );
    },
  };
}

function getShardKeys(key: string): string[] {
  return Array.from({ length: SHARD_COUNT }, (_, index) => `${key}:${index}`);
}

async function readShard(storage: KeyValueStorage, shardKey: string) {
  try {
    const json = await storage.getItem(shardKey);
    const shard: unknown = JSON.parse(json ?? '[]');
    return Array.isArray(shard) ? (shard as PendingUpload[]) : null;
  } catch {
    return null;
  }
}

function splitIntoShards(uploads: PendingUpload[]): PendingUpload[][] {
  const shards = Array.from({ length: SHARD_COUNT }, (): PendingUpload[] => []);
  for (const upload of uploads) {
    // The last byte of a UUID is random.
    shards[parseInt(upload.id.slice(-2), 16) % SHARD_COUNT]?.push(upload);
  }
  return shards;
}

function isSameShard(
  shard: PendingUpload[],
  storedShard?: PendingUpload[] | null,
): boolean {
  return (
    shard.length === storedShard?.length &&
    shard.every((upload, index) => upload === storedShard[index])
  );
}

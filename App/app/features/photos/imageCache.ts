import type { FileLocation, Files } from '@app/services/photoServices';

import type { PhotoVariant } from './types';

const MAX_CACHE_BYTES = 100 * 1024 * 1024;
const MAX_CACHE_FILE_COUNT = 1000;

export function getCachedFile(
  photoId: string,
  variant: PhotoVariant,
): FileLocation {
  return { directory: 'cache', name: `${photoId}-${variant}.jpg` };
}

/** Deletes the oldest files that exceed the cache's limits. */
export async function trimImageCache(files: Files): Promise<void> {
  const entries = await files.listFiles('cache');
  entries.sort((left, right) => right.modifiedAtMs - left.modifiedAtMs);
  let totalBytes = 0;
  for (const [index, entry] of entries.entries()) {
    totalBytes += entry.sizeBytes;
    if (totalBytes > MAX_CACHE_BYTES || index >= MAX_CACHE_FILE_COUNT)
      await files.deleteFile(entry);
  }
}

export async function clearImageCache(files: Files): Promise<void> {
  for (const entry of await files.listFiles('cache'))
    await files.deleteFile(entry);
}

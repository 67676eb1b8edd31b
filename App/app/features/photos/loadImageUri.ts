import { Semaphore } from 'async-mutex';
import { z } from 'zod';

import { type ApiResult, UNREACHABLE_RESULT } from '@app/api/createApiClient';
import { selectSession } from '@app/features/auth/slice';
import type { AppThunk } from '@app/redux/types';

import { getCachedFile, trimImageCache } from './imageCache';
import type { PhotoVariant } from './types';

/** Android runs five requests per host, and a grid must leave some for events. */
const downloadSemaphore = new Semaphore(2);

const DOWNLOAD_OPTIONS = {
  file: { priority: 1, typicalSizeBytes: 1_000_000 },
  thumbnail: { priority: 0, typicalSizeBytes: 40_000 },
};

/** The JPEG signature keeps a captive portal's page out of the cache. */
const jpegSchema = z
  .custom<ArrayBuffer>()
  .transform(buffer => new Uint8Array(buffer))
  .refine(bytes => bytes[0] === 0xff && bytes[1] === 0xd8);

/** Resolves to the image's URI in the cache, after a download if necessary. */
export function loadImageUri(
  photoId: string,
  variant: PhotoVariant,
): AppThunk<Promise<ApiResult<string>>> {
  return async (dispatch, _getState, { services: { files } }) => {
    // A cached full image also serves as the thumbnail.
    for (const cachedVariant of new Set<PhotoVariant>([variant, 'file'])) {
      const file = getCachedFile(photoId, cachedVariant);
      if (await files.hasFile(file)) return { data: files.getUri(file) };
    }
    return downloadSemaphore.runExclusive(
      () => dispatch(downloadImage(photoId, variant)),
      1,
      DOWNLOAD_OPTIONS[variant].priority,
    );
  };
}

function downloadImage(
  photoId: string,
  variant: PhotoVariant,
): AppThunk<Promise<ApiResult<string>>> {
  return async (_dispatch, getState, { apiClient, services: { files } }) => {
    const session = selectSession(getState());
    if (!session) return UNREACHABLE_RESULT;
    // `sendApiRequest` would report a 404 with a binary body as "Offline".
    const { data: bytes, error } = await apiClient.sendRequest(session, {
      path: `/photos/${photoId}/${variant}`,
      fileSizeBytes: DOWNLOAD_OPTIONS[variant].typicalSizeBytes,
      responseType: 'arraybuffer',
      responseSchema: jpegSchema,
    });
    if (error) return { error };

    const file = getCachedFile(photoId, variant);
    await files.writeFile(file, bytes);
    // A sign-out during the download has already cleared the cache.
    if (selectSession(getState())?.token !== session.token) {
      await files.deleteFile(file);
      return UNREACHABLE_RESULT;
    }
    await trimImageCache(files);
    return { data: files.getUri(file) };
  };
}

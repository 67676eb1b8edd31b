import {
  access,
  constants,
  type FileHandle,
  mkdir,
  open,
  rm,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';

import { describeError } from '../../describeError';

export const PHOTO_VARIANTS = ['file', 'thumbnail'] as const;
type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

/** JPEG data. */
export type PhotoImages = Record<PhotoVariant, Buffer>;

export interface PhotoKey {
  orgId: string;
  id: string;
}

/** Relative to the photo directory. Both ids are validated UUIDs. */
export function getStoragePath(
  { orgId, id }: PhotoKey,
  variant: PhotoVariant,
): string {
  return `${orgId}/${id}${variant === 'thumbnail' ? '.thumbnail' : ''}.jpg`;
}

function getFilePath(
  directory: string,
  key: PhotoKey,
  variant: PhotoVariant,
): string {
  return path.join(directory, getStoragePath(key, variant));
}

export async function preparePhotoDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (error) {
    throw new Error(
      `PHOTO_DIRECTORY must be a writable directory: ${describeError(error)}`,
      { cause: error },
    );
  }
}

/** Returns null if the file does not exist. */
export function openPhotoFile(
  directory: string,
  key: PhotoKey,
  variant: PhotoVariant,
): Promise<FileHandle | null> {
  return open(getFilePath(directory, key, variant)).catch(
    (error: NodeJS.ErrnoException) => {
      if (error.code === 'ENOENT') return null;
      throw error;
    },
  );
}

/** Writes both files or neither. */
export async function writePhotoFiles(
  directory: string,
  key: PhotoKey,
  images: PhotoImages,
): Promise<void> {
  await mkdir(path.join(directory, key.orgId), { recursive: true });
  try {
    for (const variant of PHOTO_VARIANTS) {
      // The phone discards its copy once it has the response.
      await writeFile(getFilePath(directory, key, variant), images[variant], {
        flush: true,
      });
    }
  } catch (error) {
    await deletePhotoFiles(directory, key);
    throw error;
  }
}

export async function deletePhotoFiles(
  directory: string,
  key: PhotoKey,
): Promise<void> {
  for (const variant of PHOTO_VARIANTS) {
    await rm(getFilePath(directory, key, variant), { force: true });
  }
}

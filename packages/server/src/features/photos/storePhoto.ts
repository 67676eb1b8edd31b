import { v7 as createId } from 'uuid';

import {
  clampToPresent,
  type Photo,
  type PhotoFields,
  type User,
} from '@haulfinch/data';

import type { Database, Queryable } from '../../database/createDatabase';
import { HttpError } from '../../http/errors';
import {
  getStoragePath,
  type PhotoImages,
  type PhotoKey,
  writePhotoFiles,
} from './photoFiles';
import { findPhoto, lockPhotoId } from './queries';

interface PhotoUpload extends PhotoFields {
  tagId: string;
  images: PhotoImages;
}

/** A retry returns the stored photo. */
export function storePhoto(
  database: Database,
  photoDirectory: string,
  user: User,
  { id = createId(), tagId, caption, takenAt, images }: PhotoUpload,
): Promise<Photo> {
  const key = { orgId: user.orgId, id };
  return database.transaction().execute(async transaction => {
    await lockPhotoId(transaction, id);
    await assertIsNotDeleted(transaction, key);
    const storedPhoto = await findPhoto(transaction, id);
    if (storedPhoto?.tagId === tagId) return storedPhoto;
    if (storedPhoto) {
      throw new HttpError(409, {
        code: 'idTaken',
        message: 'This photo belongs to another tag. Add it again.',
      });
    }

    const photo = {
      ...key,
      tagId,
      storagePath: getStoragePath(key, 'file'),
      caption,
      takenAt: clampToPresent(takenAt, Date.now()),
      takenBy: user.id,
    };
    await transaction.insertInto('photos').values(photo).execute();
    // The files stay if the commit's connection is lost: the commit may have
    // succeeded, and otherwise the retry overwrites them.
    await writePhotoFiles(photoDirectory, key, images);
    return photo;
  });
}

async function assertIsNotDeleted(
  transaction: Queryable,
  key: PhotoKey,
): Promise<void> {
  const tombstone = await transaction
    .selectFrom('photoTombstones')
    .select('id')
    .where(({ and }) => and(key))
    .executeTakeFirst();
  if (!tombstone) return;
  throw new HttpError(410, {
    code: 'photoDeleted',
    message: 'This photo has been deleted.',
  });
}

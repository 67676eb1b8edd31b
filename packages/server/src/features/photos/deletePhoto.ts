import { getCurrentTimestamp } from '@haulfinch/data';

import type { Database } from '../../database/createDatabase';
import { deletePhotoFiles, type PhotoKey } from './photoFiles';
import { createPhotoNotFoundError, findPhoto, lockPhotoId } from './queries';

/** Also succeeds for an unknown id, whose upload can still be in flight. */
export async function deletePhoto(
  database: Database,
  photoDirectory: string,
  key: PhotoKey,
): Promise<void> {
  await database.transaction().execute(async transaction => {
    await lockPhotoId(transaction, key.id);
    const photo = await findPhoto(transaction, key.id);
    if (photo && photo.orgId !== key.orgId) throw createPhotoNotFoundError();

    await transaction
      .deleteFrom('photos')
      .where(({ and }) => and(key))
      .execute();
    await transaction
      .insertInto('photoTombstones')
      .values({ ...key, deletedAt: getCurrentTimestamp() })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  });
  await deletePhotoFiles(photoDirectory, key);
}

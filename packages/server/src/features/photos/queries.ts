import { sql } from 'kysely';

import type { Page, PageQuery, Photo, Tag, User } from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import { HttpError } from '../../http/errors';
import { applyKeyset, createPage } from '../../http/pagination';
import { getReadableTag } from '../tags/queries';

export async function listPhotos(
  database: Queryable,
  { orgId, id: tagId }: Tag,
  page: PageQuery,
): Promise<Page<Photo>> {
  const query = database
    .selectFrom('photos')
    .selectAll()
    .where(({ and }) => and({ orgId, tagId }));
  const rows = await applyKeyset(query, page, {
    timeColumn: 'takenAt',
    idColumn: 'id',
  }).execute();
  return createPage(rows, page, row => [row.takenAt, row.id]);
}

export async function getReadablePhoto(
  database: Queryable,
  user: User,
  id: string,
) {
  const photo = await findPhoto(database, id);
  if (photo?.orgId !== user.orgId) throw createPhotoNotFoundError();
  await getReadableTag(database, user, photo.tagId);
  return photo;
}

/** Searches all organisations, because `id` is globally unique. */
export function findPhoto(database: Queryable, id: string) {
  return database
    .selectFrom('photos')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
}

/** Serialises the uploads and deletions of a photo that may have no row yet. */
export async function lockPhotoId(
  transaction: Queryable,
  id: string,
): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${id}, 0))`.execute(
    transaction,
  );
}

export function createPhotoNotFoundError(): HttpError {
  return new HttpError(404, {
    code: 'notFound',
    message: 'This photo no longer exists.',
  });
}

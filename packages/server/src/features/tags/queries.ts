import {
  canReadTag,
  getNameKey,
  type Page,
  type Tag,
  type TagAvailability,
  type TagAvailabilityQuery,
  type TagPageQuery,
  type User,
} from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import { isConstraintViolation } from '../../database/isConstraintViolation';
import { createNameTakenError, HttpError } from '../../http/errors';
import { applyKeyset, createPage } from '../../http/pagination';

export async function listTags(
  database: Queryable,
  orgId: string,
  { ids, isRemoved, ...page }: TagPageQuery,
): Promise<Page<Tag>> {
  const allTags = selectTags(database, orgId).where(
    'removedAt',
    isRemoved ? 'is not' : 'is',
    null,
  );
  const query = ids ? allTags.where('id', 'in', ids) : allTags;
  const rows = await applyKeyset(query, page, {
    timeColumn: 'createdAt',
    idColumn: 'id',
  }).execute();
  return createPage(rows, page, row => [row.createdAt, row.id]);
}

/** Also returns a removed tag, which still accepts queued uploads. */
export function getTag(
  database: Queryable,
  orgId: string,
  tagId: string,
): Promise<Tag> {
  return selectTags(database, orgId)
    .where('id', '=', tagId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function getReadableTag(
  database: Queryable,
  user: User,
  tagId: string,
): Promise<Tag> {
  const tag = await getTag(database, user.orgId, tagId);
  if (!canReadTag(user, tag)) throw createNotFoundError();
  return tag;
}

export function selectRemovedTagIds(database: Queryable, orgId: string) {
  return database
    .selectFrom('tags')
    .select('id')
    .where('orgId', '=', orgId)
    .where('removedAt', 'is not', null);
}

/** Every write to a tag or its history holds this lock until it commits. */
export function lockTag(
  transaction: Queryable,
  orgId: string,
  tagId: string,
): Promise<Tag> {
  return selectTags(transaction, orgId)
    .where('id', '=', tagId)
    .forUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** Locks in id order, so that two batches cannot deadlock. Omits unknown ids. */
export async function lockTags(
  transaction: Queryable,
  orgId: string,
  tagIds: readonly string[],
): Promise<Map<string, Tag>> {
  if (tagIds.length === 0) return new Map();
  const tags = await selectTags(transaction, orgId)
    .where('id', 'in', tagIds)
    .orderBy('id')
    .forUpdate()
    .execute();
  return new Map(tags.map(tag => [tag.id, tag]));
}

/**
 * The tag that an earlier attempt of this set-up created, even if it has been
 * removed since, or else the device's current tag.
 */
export function findRegisteredTag(
  database: Queryable,
  { id, orgId, deviceId }: Tag,
): Promise<Tag | undefined> {
  return selectTags(database, orgId)
    .where('deviceId', '=', deviceId)
    .where(builder => builder('id', '=', id).or('removedAt', 'is', null))
    .orderBy(builder => builder('id', '=', id), 'desc')
    .executeTakeFirst();
}

/**
 * Searches all organisations, because both columns are globally unique. A
 * removed tag keeps its `id` and frees its `deviceId`.
 */
export async function findOwnerOrgId(
  database: Queryable,
  column: 'id' | 'deviceId',
  value: string,
): Promise<string | undefined> {
  const tag = await database
    .selectFrom('tags')
    .select('orgId')
    .where(column, '=', value)
    .$if(column === 'deviceId', query => query.where('removedAt', 'is', null))
    .executeTakeFirst();
  return tag?.orgId;
}

export async function getTagAvailability(
  database: Queryable,
  orgId: string,
  { deviceId, name }: TagAvailabilityQuery,
): Promise<TagAvailability> {
  const otherTagWithName = await selectTags(database, orgId)
    .where('nameKey', '=', getNameKey(name))
    .where('deviceId', '!=', deviceId)
    .where('removedAt', 'is', null)
    .executeTakeFirst();
  const isNameAvailable = !otherTagWithName;

  const ownerOrgId = await findOwnerOrgId(database, 'deviceId', deviceId);
  if (!ownerOrgId) return { deviceOwner: 'none', isNameAvailable };
  return {
    deviceOwner: ownerOrgId === orgId ? 'ownOrganisation' : 'otherOrganisation',
    isNameAvailable,
  };
}

/** Returns false if the tag's id, deviceId or name is taken. */
export async function insertTag(
  transaction: Queryable,
  tag: Tag,
): Promise<boolean> {
  const row = await transaction
    .insertInto('tags')
    .values(toTagRow(tag))
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

/** Stores the locked `tag` as its next revision, which it returns. */
export async function saveTag(transaction: Queryable, tag: Tag): Promise<Tag> {
  const savedTag = { ...tag, revision: tag.revision + 1 };
  try {
    await transaction
      .updateTable('tags')
      .set(toTagRow(savedTag))
      .where('orgId', '=', tag.orgId)
      .where('id', '=', tag.id)
      .execute();
  } catch (error) {
    if (!isConstraintViolation(error, 'tags_name_unique')) throw error;
    throw createNameTakenError('Another tag already has this name');
  }
  return savedTag;
}

function selectTags(database: Queryable, orgId: string) {
  return database.selectFrom('tags').selectAll().where('orgId', '=', orgId);
}

function toTagRow(tag: Tag) {
  return {
    ...tag,
    nameKey: getNameKey(tag.name),
    // pg would encode an array as a PostgreSQL array, not as JSON.
    storedSeqRanges: JSON.stringify(tag.storedSeqRanges),
  };
}

function createNotFoundError(): HttpError {
  return new HttpError(404, {
    code: 'notFound',
    message: 'This tag is not registered in your organisation.',
  });
}

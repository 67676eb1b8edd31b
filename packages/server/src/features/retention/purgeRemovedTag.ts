import { sql } from 'kysely';

import { DAY_MS, toTimestamp } from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import { deleteBatch, deletePhotoBatch } from './deleteBatch';

const TAG_RETENTION_MS = 90 * DAY_MS;

/** Each table precedes those that it refers to. */
const HISTORY_TABLES = [
  'alerts',
  'incidents',
  'condition_changes',
  'configuration_changes',
  'events',
  'fixes',
];

/**
 * Deletes a batch of one expired tag's history, and the tag once none is left.
 * Returns false if there is no such tag.
 */
export async function purgeRemovedTag(
  transaction: Queryable,
  photoDirectory: string,
): Promise<boolean> {
  const tag = await transaction
    .selectFrom('tags')
    .select(['id', 'orgId'])
    .where('removedAt', '<', toTimestamp(Date.now() - TAG_RETENTION_MS))
    // Random, so that a tag with an undeletable file does not block the others.
    .orderBy(sql`random()`)
    .limit(1)
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (!tag) return false;

  const condition = sql`org_id = ${tag.orgId} AND tag_id = ${tag.id}`;
  const hasMorePhotos = await deletePhotoBatch(
    transaction,
    'photos',
    condition,
    photoDirectory,
  );
  if (hasMorePhotos) return true;
  for (const table of HISTORY_TABLES) {
    const hasMoreRows = await deleteBatch(transaction, table, condition);
    if (hasMoreRows) return true;
  }
  await transaction
    .deleteFrom('tags')
    .where(({ and }) => and(tag))
    .execute();
  return true;
}

import { type RawBuilder, sql } from 'kysely';

import type { Queryable } from '../../database/createDatabase';
import { deletePhotoFiles, type PhotoKey } from '../photos/photoFiles';

const BATCH_ROW_COUNT = 5000;

/** Returns whether the batch was full, so that more rows may match `condition`. */
export async function deleteBatch(
  database: Queryable,
  table: string,
  condition: RawBuilder<unknown>,
): Promise<boolean> {
  const { numAffectedRows } = await buildDelete(table, condition).execute(
    database,
  );
  return Number(numAffectedRows) === BATCH_ROW_COUNT;
}

/** Like `deleteBatch`. Deletes the files before the commit, so none is orphaned. */
export async function deletePhotoBatch(
  transaction: Queryable,
  table: 'photos' | 'photo_tombstones',
  condition: RawBuilder<unknown>,
  photoDirectory: string,
): Promise<boolean> {
  const { rows } = await sql<PhotoKey>`
    ${buildDelete(table, condition)} RETURNING org_id, id
  `.execute(transaction);
  for (const key of rows) await deletePhotoFiles(photoDirectory, key);
  return rows.length === BATCH_ROW_COUNT;
}

/** PostgreSQL's DELETE has no LIMIT, and `ctid` identifies a row of any table. */
function buildDelete(table: string, condition: RawBuilder<unknown>) {
  return sql`
    DELETE FROM ${sql.table(table)} WHERE ctid = ANY (ARRAY(
      SELECT ctid FROM ${sql.table(table)} WHERE ${condition}
      LIMIT ${BATCH_ROW_COUNT} FOR UPDATE SKIP LOCKED
    ))`;
}

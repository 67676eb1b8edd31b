import { sql } from 'kysely';

import { DAY_MS, toTimestamp } from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import { addJobs } from '../../jobs/addJobs';
import { SESSION_IDLE_TIMEOUT_MS } from '../auth/sessions';
import { deleteBatch, deletePhotoBatch } from './deleteBatch';
import { purgeRemovedTag } from './purgeRemovedTag';

const TOMBSTONE_RETENTION_MS = 90 * DAY_MS;

/** From the receipt. A delivery without one stays as long as its device. */
const DELIVERY_RETENTION_MS = 30 * DAY_MS;

/** Deletes one batch of each kind, and adds a further job if more may remain. */
export async function purgeExpiredData(
  database: Queryable,
  photoDirectory: string,
): Promise<void> {
  const hasMoreByKind = [
    await deleteBatch(database, 'sign_in_codes', isOlderThan('expires_at', 0)),
    await deleteBatch(database, 'rate_limits', sql`expire < ${Date.now()}`),
    await deleteBatch(
      database,
      'alert_deliveries',
      isOlderThan('received_at', DELIVERY_RETENTION_MS),
    ),
    await deleteBatch(
      database,
      'sessions',
      isOlderThan('last_used_at', SESSION_IDLE_TIMEOUT_MS),
    ),
    await database
      .transaction()
      .execute(transaction =>
        deletePhotoBatch(
          transaction,
          'photo_tombstones',
          isOlderThan('deleted_at', TOMBSTONE_RETENTION_MS),
          photoDirectory,
        ),
      ),
    await database
      .transaction()
      .execute(transaction => purgeRemovedTag(transaction, photoDirectory)),
  ];
  if (!hasMoreByKind.includes(true)) return;
  await addJobs(database, [
    { task: 'purgeExpiredData', payload: {}, key: 'purgeExpiredData' },
  ]);
}

function isOlderThan(column: string, ageMs: number) {
  return sql`${sql.ref(column)} < ${toTimestamp(Date.now() - ageMs)}`;
}

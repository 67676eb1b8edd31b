import type { Queryable } from '../../database/createDatabase';

/** An alert that another device has received stays `sent`. */
export async function markAlertsFailed(
  database: Queryable,
  orgId: string,
  alertIds: readonly string[],
): Promise<void> {
  if (alertIds.length === 0) return;
  const lockedIds = database
    .selectFrom('alerts')
    .select('id')
    .where('orgId', '=', orgId)
    .where('id', 'in', alertIds)
    .where('status', '=', 'pending')
    // Ingest locks alerts in the same order, which prevents a deadlock.
    .orderBy('id')
    .forNoKeyUpdate();
  await database
    .updateTable('alerts')
    .set({ status: 'failed' })
    .where('orgId', '=', orgId)
    .where('id', 'in', lockedIds)
    .execute();
}

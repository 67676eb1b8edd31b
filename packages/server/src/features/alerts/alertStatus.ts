import { type Alert, getCurrentTimestamp } from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';

/** Also marks the alerts' events as forwarded. */
export async function markAlertsSent(
  transaction: Queryable,
  orgId: string,
  alertIds: readonly string[],
): Promise<void> {
  const alerts = await updateUnsentAlerts(transaction, orgId, alertIds, {
    status: 'sent',
    sentAt: getCurrentTimestamp(),
  });
  if (alerts.length === 0) return;
  const eventIds = alerts.map(alert => alert.eventId);
  await transaction
    .updateTable('events')
    .set({ forwarded: true })
    .where('orgId', '=', orgId)
    .where('id', 'in', eventIds)
    .execute();
}

/** An alert that another device has received stays `sent`. */
export async function markAlertsFailed(
  database: Queryable,
  orgId: string,
  alertIds: readonly string[],
): Promise<void> {
  await updateUnsentAlerts(database, orgId, alertIds, {
    status: 'failed',
    sentAt: null,
  });
}

async function updateUnsentAlerts(
  database: Queryable,
  orgId: string,
  alertIds: readonly string[],
  changes: Pick<Alert, 'status' | 'sentAt'>,
): Promise<Pick<Alert, 'eventId'>[]> {
  if (alertIds.length === 0) return [];
  const lockedIds = database
    .selectFrom('alerts')
    .select('id')
    .where('orgId', '=', orgId)
    .where('id', 'in', alertIds)
    .where('status', '!=', 'sent')
    // Ingest locks alerts in the same order, which prevents a deadlock.
    .orderBy('id')
    .forNoKeyUpdate();
  return database
    .updateTable('alerts')
    .set(changes)
    .where('id', 'in', lockedIds)
    .returning('eventId')
    .execute();
}

import {
  type AlertDelivery,
  alertDeliverySchema,
  getCurrentTimestamp,
  MAX_DELIVERIES_PER_MESSAGE,
} from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import { markAlertsSent } from '../alerts/alertStatus';
import { attachWorstEvents } from '../alerts/attachWorstEvents';
import type { PushConnection } from './PushSender';

/**
 * Returns the oldest deliveries that have no receipt and were not yet written
 * to `connection`, and marks them as written to it.
 */
export async function claimDeliveries(
  database: Queryable,
  connection: PushConnection,
): Promise<AlertDelivery[]> {
  const pendingIds = database
    .selectFrom('alertDeliveries')
    .select('id')
    .where('orgId', '=', connection.orgId)
    .where('pushDeviceId', '=', connection.pushDeviceId)
    .where('receivedAt', 'is', null)
    .where('connectionId', 'is distinct from', connection.id)
    .orderBy('alertId')
    .limit(MAX_DELIVERIES_PER_MESSAGE)
    .forUpdate()
    .skipLocked();

  const rows = await database
    .with('pending', () => pendingIds)
    .with('claimed', query =>
      query
        .updateTable('alertDeliveries')
        .set({ connectionId: connection.id })
        .where('id', 'in', query.selectFrom('pending').select('id'))
        .returning(['id', 'alertId', 'isAudible']),
    )
    .selectFrom('claimed')
    .innerJoin('alerts', 'alerts.id', 'claimed.alertId')
    .innerJoin('incidents', 'incidents.id', 'alerts.incidentId')
    .innerJoin('tags', 'tags.id', 'alerts.tagId')
    .selectAll('claimed')
    .select([
      'alerts.incidentId',
      'alerts.tagId',
      'incidents.worstEventId',
      'tags.deviceId',
      'tags.name as tagName',
      'incidents.violationCount as incidentViolationCount',
    ])
    .orderBy('claimed.alertId')
    .execute();

  const deliveries = await attachWorstEvents(database, connection.orgId, rows);
  return deliveries.map(delivery =>
    alertDeliverySchema.parse({ ...delivery, event: delivery.worstEvent }),
  );
}

/** Ignores ids that are not deliveries of the connection's own device. */
export async function recordReceipts(
  database: Queryable,
  { orgId, pushDeviceId }: PushConnection,
  deliveryIds: readonly string[],
): Promise<void> {
  if (deliveryIds.length === 0) return;
  await database.transaction().execute(async transaction => {
    const deliveries = await transaction
      .updateTable('alertDeliveries')
      .set({ receivedAt: getCurrentTimestamp() })
      .where('orgId', '=', orgId)
      .where('pushDeviceId', '=', pushDeviceId)
      .where('id', 'in', deliveryIds)
      .where('receivedAt', 'is', null)
      .returning('alertId')
      .execute();
    const alertIds = deliveries.map(delivery => delivery.alertId);
    await markAlertsSent(transaction, orgId, alertIds);
  });
}

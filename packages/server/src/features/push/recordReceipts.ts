import { getCurrentTimestamp } from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import { markAlertsSent } from '../alerts/alertStatus';
import type { PushConnection } from './PushSender';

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
    const alertIds = deliveries.flatMap(delivery => delivery.alertId ?? []);
    await markAlertsSent(transaction, orgId, alertIds);
  });
}

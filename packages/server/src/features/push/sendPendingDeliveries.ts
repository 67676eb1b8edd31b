import { MAX_DELIVERIES_PER_MESSAGE } from '@haulfinch/data';

import type { Database } from '../../database/createDatabase';
import { markAlertsFailed } from '../alerts/alertStatus';
import { claimDeliveries } from './claimDeliveries';
import type { PushConnection, PushSender } from './PushSender';

export async function sendPendingDeliveries(
  database: Database,
  pushSender: PushSender,
  connection: PushConnection,
): Promise<void> {
  const { socket, orgId } = connection;
  while (socket.readyState === socket.OPEN) {
    const deliveries = await claimDeliveries(database, connection);
    if (deliveries.length === 0) return;
    try {
      await pushSender.sendDeliveries(connection, deliveries);
    } catch (error) {
      const alertIds = deliveries
        .filter(delivery => delivery.kind !== 'test')
        .map(delivery => delivery.alertId);
      await markAlertsFailed(database, orgId, alertIds);
      throw error;
    }
    if (deliveries.length < MAX_DELIVERIES_PER_MESSAGE) return;
  }
}

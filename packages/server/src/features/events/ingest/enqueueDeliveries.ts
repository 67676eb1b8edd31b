import type { OpenedAlert } from '@haulfinch/data';

import { toColumnArrays } from '../../../database/toColumnArrays';
import { notifyOutbox } from '../../push/outboxChannel';
import type { IngestContext } from './types';

// The lock skips a device that a concurrent sign-out deletes, which would
// otherwise violate the foreign key.
const INSERT_DELIVERIES = `
  INSERT INTO alert_deliveries (org_id, push_device_id, alert_id, is_audible)
  SELECT push_devices.org_id, push_devices.id, alert.id, alert.is_audible
  FROM push_devices
  JOIN users ON users.id = push_devices.user_id AND users.role = 'manager'
  CROSS JOIN unnest($2::uuid[], $3::boolean[]) AS alert (id, is_audible)
  WHERE push_devices.org_id = $1
  FOR KEY SHARE OF push_devices`;

/** Adds one outbox row per opened alert and manager's device. */
export async function enqueueDeliveries(
  { transaction, client, tag }: IngestContext,
  openedAlerts: readonly OpenedAlert[],
): Promise<void> {
  if (openedAlerts.length === 0) return;
  const columns = toColumnArrays(openedAlerts, ['alertId', 'isAudible']);
  const { rowCount } = await client.query({
    name: 'insert_deliveries',
    text: INSERT_DELIVERIES,
    values: [tag.orgId, ...columns],
  });
  if (rowCount) await notifyOutbox(transaction, tag.orgId);
}

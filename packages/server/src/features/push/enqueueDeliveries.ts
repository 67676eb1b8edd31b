import type pg from 'pg';

import type { PlannedNotification } from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import { toColumnArrays } from '../../database/toColumnArrays';
import { notifyOutbox } from './outboxChannel';

// The lock skips a device that a concurrent sign-out deletes, which would
// otherwise violate the foreign key.
const INSERT_DELIVERIES = `
  INSERT INTO alert_deliveries (
    org_id, push_device_id, alert_id, kind, escalation_event_id
  )
  SELECT push_devices.org_id, push_devices.id, alert_id, kind, escalation_event_id
  FROM push_devices
  JOIN users ON users.id = push_devices.user_id AND users.role = 'manager'
  CROSS JOIN unnest($2::uuid[], $3::delivery_kind[], $4::uuid[])
    WITH ORDINALITY AS notification (alert_id, kind, escalation_event_id)
  WHERE push_devices.org_id = $1
  ORDER BY push_devices.id, notification.ordinality
  FOR KEY SHARE OF push_devices
  RETURNING id`;

/** Adds one outbox row per notification and manager's device. Returns their ids. */
export async function enqueueDeliveries(
  { transaction, client }: { transaction: Queryable; client: pg.ClientBase },
  orgId: string,
  notifications: readonly PlannedNotification[],
): Promise<string[]> {
  const columns = toColumnArrays(notifications, [
    'alertId',
    'kind',
    'escalationEventId',
  ]);
  const { rows } = await client.query<{ id: string }>({
    name: 'insert_deliveries',
    text: INSERT_DELIVERIES,
    values: [orgId, ...columns],
  });
  if (rows.length > 0) await notifyOutbox(transaction, orgId);
  return rows.map(row => row.id);
}

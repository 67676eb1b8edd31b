import { getCurrentTimestamp } from '@haulfinch/data';

import type { Database } from '../../database/createDatabase';
import type { PushConnection } from './PushSender';

// One statement, because receipts arrive as fast as deliveries leave.
// Sign-out and ingest lock in the same order, which prevents a deadlock.
const RECORD_RECEIPTS = `
  WITH device AS (
    SELECT id FROM push_devices WHERE org_id = $1 AND id = $2 FOR KEY SHARE
  ), received AS (
    UPDATE alert_deliveries SET received_at = $4
    WHERE org_id = $1 AND push_device_id = (SELECT id FROM device)
      AND id = ANY ($3) AND received_at IS NULL
    RETURNING alert_id
  ), unsent AS (
    SELECT id FROM alerts
    WHERE org_id = $1 AND status <> 'sent'
      AND id = ANY (ARRAY(SELECT alert_id FROM received))
    ORDER BY id FOR NO KEY UPDATE
  ), sent AS (
    UPDATE alerts SET status = 'sent', sent_at = $4
    WHERE id = ANY (ARRAY(SELECT id FROM unsent))
    RETURNING event_id
  )
  UPDATE events SET forwarded = true
  WHERE org_id = $1 AND id = ANY (ARRAY(SELECT event_id FROM sent))`;

/**
 * Also marks the alerts as sent and their events as forwarded. Ignores ids that
 * are not deliveries of the connection's own device.
 */
export async function recordReceipts(
  database: Database,
  { orgId, pushDeviceId }: PushConnection,
  deliveryIds: readonly string[],
): Promise<void> {
  await database.pool.query(RECORD_RECEIPTS, [
    orgId,
    pushDeviceId,
    deliveryIds,
    getCurrentTimestamp(),
  ]);
}

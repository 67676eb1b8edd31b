import type pg from 'pg';

import type { PlannedNotification } from '@haulfinch/data';

import { toColumnArrays } from '../../database/toColumnArrays';
import type { Job } from '../../jobs/types';

// A manager in a cooldown already has a job. The lock on the cooldown makes that
// job wait for this transaction, so that it finds the new entries.
const INSERT_EMAIL_ENTRIES = `
  WITH recipients AS (
    SELECT id FROM users
    WHERE org_id = $1 AND role = 'manager' AND has_notifications_enabled
      AND removed_at IS NULL
    FOR KEY SHARE
  ), entries AS (
    INSERT INTO alert_email_entries (org_id, user_id, alert_id, escalation_event_id)
    SELECT $1, * FROM recipients CROSS JOIN unnest($2::uuid[], $3::uuid[])
  )
  SELECT id FROM recipients
  WHERE NOT EXISTS (
    SELECT FROM alert_email_cooldowns
    WHERE org_id = $1 AND user_id = recipients.id AND expires_at > now()
    FOR KEY SHARE
  )`;

/** Adds `notifications` to each manager's next e-mail. Returns the jobs to add. */
export async function enqueueEmailEntries(
  client: pg.ClientBase,
  orgId: string,
  notifications: readonly PlannedNotification[],
): Promise<Job[]> {
  const columns = toColumnArrays(notifications, [
    'alertId',
    'escalationEventId',
  ]);
  const { rows } = await client.query<{ id: string }>({
    name: 'insert_email_entries',
    text: INSERT_EMAIL_ENTRIES,
    values: [orgId, ...columns],
  });
  return rows.map(({ id: userId }) => ({
    task: 'sendAlertEmail',
    payload: { orgId, userId },
  }));
}

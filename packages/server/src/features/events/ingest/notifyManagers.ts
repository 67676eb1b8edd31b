import { type PlannedNotification, SECOND_MS } from '@haulfinch/data';

import { addJobs } from '../../../jobs/addJobs';
import type { Job } from '../../../jobs/types';
import { enqueueEmailEntries } from '../../alert-emails/enqueueEmailEntries';
import { createReminderJob } from '../../alerts/reminders';
import { enqueueDeliveries } from '../../push/enqueueDeliveries';
import type { IngestContext } from './types';

const RECEIPT_TIMEOUT_MS = 30 * SECOND_MS;

/**
 * Adds the deliveries, e-mails and timers. It takes only shared locks on rows
 * that the organisation's other tags also use, so their ingests do not wait.
 */
export async function notifyManagers(
  context: IngestContext,
  notifications: readonly PlannedNotification[],
): Promise<void> {
  if (notifications.length === 0) return;
  const { transaction, client, tag } = context;
  const { orgId } = tag;
  const alertIds = notifications.map(({ alertId }) => alertId);
  const jobs: Job[] = [
    {
      task: 'markAlertsFailed',
      payload: { orgId, alertIds },
      delayMs: RECEIPT_TIMEOUT_MS,
    },
  ];

  const openings = notifications.filter(({ kind }) => kind !== 'updated');
  if (openings.length > 0) {
    // Precedes the deliveries: its lock waits for a device that is registering.
    const emailJobs = await enqueueEmailEntries(client, orgId, openings);
    jobs.push(...emailJobs, createReminderJob(tag));
  }
  await enqueueDeliveries(context, orgId, notifications);
  await addJobs(transaction, jobs);
}

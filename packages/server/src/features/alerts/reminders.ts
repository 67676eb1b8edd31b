import { sql } from 'kysely';

import { MINUTE_MS, type Tag } from '@haulfinch/data';

import {
  type Database,
  type Queryable,
  runTransactionWithClient,
} from '../../database/createDatabase';
import { addJobs } from '../../jobs/addJobs';
import type { Job, JobPayload } from '../../jobs/types';
import { enqueueDeliveries } from '../push/enqueueDeliveries';
import { lockTags } from '../tags/queries';
import { selectNewestOpenAlerts } from './queries';

const REMINDER_INTERVAL_MS = 15 * MINUTE_MS;
const MAX_REMINDER_COUNT = 3;

/** A tag has one reminder job, so adding it again restarts the interval. */
export function createReminderJob({ orgId, id: tagId }: Tag): Job {
  return {
    task: 'sendReminder',
    payload: { orgId, tagId },
    delayMs: REMINDER_INTERVAL_MS,
    key: `reminder:${tagId}`,
  };
}

/** Does nothing unless the tag has an open incident with a reminder left. */
export function sendReminder(
  database: Database,
  { orgId, tagId }: JobPayload<'sendReminder'>,
): Promise<void> {
  return runTransactionWithClient(database, async (transaction, client) => {
    const tag = (await lockTags(transaction, orgId, [tagId])).get(tagId);
    if (!tag) return;
    const incidents = await transaction
      .updateTable('incidents')
      .set(builder => ({ reminderCount: builder('reminderCount', '+', 1) }))
      .where(({ and }) => and({ orgId, tagId }))
      .where('isOpen', '=', true)
      .where('reminderCount', '<', MAX_REMINDER_COUNT)
      .returning('reminderCount')
      .execute();
    if (incidents.length === 0) return;

    const { alertId } = await selectNewestOpenAlerts(transaction, orgId)
      .where('incidents.tagId', '=', tagId)
      .executeTakeFirstOrThrow();
    const deliveryIds = await enqueueDeliveries(
      { transaction, client },
      orgId,
      [{ alertId, kind: 'reminder', escalationEventId: null }],
    );
    await deletePendingReminders(transaction, tag, deliveryIds);
    if (
      incidents.some(({ reminderCount }) => reminderCount < MAX_REMINDER_COUNT)
    ) {
      await addJobs(transaction, [createReminderJob(tag)]);
    }
  });
}

/** Deletes the tag's reminders that have no receipt, except `retainedIds`. */
export async function deletePendingReminders(
  transaction: Queryable,
  tag: Tag,
  retainedIds: readonly string[] = [],
): Promise<void> {
  await transaction
    .deleteFrom('alertDeliveries as delivery')
    .using('alerts')
    .whereRef('alerts.id', '=', 'delivery.alertId')
    .where('alerts.tagId', '=', tag.id)
    .where('delivery.orgId', '=', tag.orgId)
    .where('delivery.kind', '=', 'reminder')
    .where('delivery.receivedAt', 'is', null)
    .where('delivery.id', '!=', sql<string>`all(${retainedIds}::uuid[])`)
    .execute();
}

import { sql } from 'kysely';

import {
  getCurrentTimestamp,
  type Incident,
  type Tag,
  type User,
} from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import { notifyAcknowledgement } from '../push/outboxChannel';
import { lockTag } from '../tags/queries';
import { deletePendingReminders } from './reminders';

export function acknowledgeIncidents(
  database: Queryable,
  user: User,
  tagId: string,
  note: string,
): Promise<{ acknowledgedCount: number }> {
  return database.transaction().execute(async transaction => {
    const tag = await lockTag(transaction, user.orgId, tagId);
    return closeIncidents(transaction, user, tag, note);
  });
}

/** `tag` must be locked. An incident that is not open keeps its acknowledgement. */
export async function closeIncidents(
  transaction: Queryable,
  { orgId, email }: User,
  tag: Tag,
  note: string,
): Promise<{ acknowledgedCount: number }> {
  const acknowledgement: Incident['acknowledgement'] = {
    acknowledgedAt: getCurrentTimestamp(),
    acknowledgedByEmail: email,
    note,
  };
  const { numUpdatedRows } = await transaction
    .updateTable('incidents')
    .set({
      isOpen: false,
      acknowledgement: sql`${acknowledgement}::jsonb || jsonb_build_object(
          'lowestValue', lowest_value, 'highestValue', highest_value
        )`,
    })
    .where(({ and }) => and({ orgId, tagId: tag.id }))
    .where('isOpen', '=', true)
    .executeTakeFirst();

  if (numUpdatedRows > 0) {
    await deletePendingReminders(transaction, tag);
    await notifyAcknowledgement(transaction, tag);
  }
  return { acknowledgedCount: Number(numUpdatedRows) };
}

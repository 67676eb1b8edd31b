import { sql } from 'kysely';

import { getCurrentTimestamp, type Incident, type User } from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import { notifyAcknowledgement } from '../push/outboxChannel';
import { lockTag } from '../tags/queries';
import { deletePendingReminders } from './reminders';

/** An incident that is already acknowledged keeps its acknowledgement. */
export function acknowledgeIncidents(
  database: Queryable,
  { orgId, email }: User,
  tagId: string,
  note: string,
): Promise<{ acknowledgedCount: number }> {
  return database.transaction().execute(async transaction => {
    const tag = await lockTag(transaction, orgId, tagId);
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
      .where(({ and }) => and({ orgId, tagId, isOpen: true }))
      .executeTakeFirst();

    if (numUpdatedRows > 0) {
      await deletePendingReminders(transaction, tag);
      await notifyAcknowledgement(transaction, tag);
    }
    return { acknowledgedCount: Number(numUpdatedRows) };
  });
}

import type { Database } from '../../database/createDatabase';
import { lockTemplate } from './queries';

/** Its tags keep their thresholds, and get a revision without the `profileId`. */
export function deleteTemplate(
  database: Database,
  orgId: string,
  id: string,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    // Every writer locks the template first, then tags in id order.
    await lockTemplate(transaction, orgId, id);
    const lockedTagIds = transaction
      .selectFrom('tags')
      .select('id')
      .where(({ and }) => and({ orgId, profileId: id }))
      .orderBy('id')
      .forUpdate();
    await transaction
      .updateTable('tags')
      .set(builder => ({
        profileId: null,
        revision: builder('revision', '+', 1),
      }))
      .where('orgId', '=', orgId)
      .where('id', 'in', lockedTagIds)
      .execute();
    await transaction
      .deleteFrom('templates')
      .where(({ and }) => and({ orgId, id }))
      .execute();
  });
}

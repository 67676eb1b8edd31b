import { getCurrentTimestamp, type User } from '@haulfinch/data';

import type { Database } from '../../database/createDatabase';
import { closeIncidents } from '../alerts/acknowledgeIncidents';
import { lockTag, saveTag } from './queries';

/**
 * Acknowledges the tag's open incidents, which ends their reminders. An upload
 * that arrives later can still open a new one.
 */
export function removeTag(
  database: Database,
  user: User,
  tagId: string,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const tag = await lockTag(transaction, user.orgId, tagId);
    if (tag.removedAt) return;
    await closeIncidents(transaction, user, tag, 'Tag removed');
    await saveTag(transaction, { ...tag, removedAt: getCurrentTimestamp() });
  });
}

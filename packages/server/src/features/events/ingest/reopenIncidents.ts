import { toTimestamp } from '@haulfinch/data';

import type { IngestContext } from './types';

/** Also moves the incidents to the top of the list, and restarts their reminders. */
export async function reopenIncidents(
  { transaction, tag, nowMs }: IngestContext,
  incidentIds: readonly string[],
): Promise<void> {
  if (incidentIds.length === 0) return;
  await transaction
    .updateTable('incidents')
    .set({ isOpen: true, reminderCount: 0, lastAlertAt: toTimestamp(nowMs) })
    .where('orgId', '=', tag.orgId)
    .where('id', 'in', incidentIds)
    .execute();
}

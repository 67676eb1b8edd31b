import {
  findEscalations,
  getGroupingRange,
  groupViolations,
  planNotifications,
} from '@haulfinch/data';

import { createIdGenerator } from '../../../database/createIdGenerator';
import { notifyManagers } from './notifyManagers';
import { reopenIncidents } from './reopenIncidents';
import type { BatchEvent, IngestContext } from './types';
import { upsertAlerts } from './upsertAlerts';
import { upsertIncidents } from './upsertIncidents';

export async function raiseAlerts(
  context: IngestContext,
  insertedEvents: readonly BatchEvent[],
): Promise<void> {
  const violations = insertedEvents.filter(event => event.isViolation);
  if (violations.length === 0) return;

  const { transaction, tag, nowMs } = context;
  const { loggingIntervalS } = tag;
  const { from, to } = getGroupingRange(violations, loggingIntervalS, nowMs);
  const scope = {
    orgId: tag.orgId,
    tagId: tag.id,
    configuredAt: tag.configuredAt,
  };

  const storedAlerts = await transaction
    .selectFrom('alerts')
    .selectAll()
    .where(({ and }) => and(scope))
    .where('occurredAt', '>=', from)
    .where('occurredAt', '<=', to)
    // Receipts lock alerts in the same order, which prevents a deadlock.
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const storedIncidents = await transaction
    .selectFrom('incidents')
    .selectAll()
    .where(({ and }) => and(scope))
    .where('endedAt', '>=', from)
    .where('startedAt', '<=', to)
    .execute();

  const grouping = groupViolations(violations, {
    storedAlerts,
    storedIncidents,
    loggingIntervalS,
    nowMs,
    createId: createIdGenerator(nowMs),
  });
  await upsertIncidents(context, grouping.incidents);
  await upsertAlerts(context, grouping.alerts);

  const escalations = findEscalations(grouping, storedIncidents);
  await reopenIncidents(context, [...escalations.keys()]);
  await notifyManagers(context, planNotifications(grouping, escalations));
}

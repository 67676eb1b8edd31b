import {
  alertDeliverySchema,
  MAX_DELIVERIES_PER_MESSAGE,
  type PushDelivery,
} from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import { loadEventLookup } from '../events/loadEventLookup';
import type { PushConnection } from './PushSender';

/**
 * Returns the oldest deliveries that have no receipt and were not yet written
 * to `connection`, and marks them as written to it.
 */
export async function claimDeliveries(
  database: Queryable,
  connection: PushConnection,
): Promise<PushDelivery[]> {
  const pendingIds = database
    .selectFrom('alertDeliveries')
    .select('id')
    .where('orgId', '=', connection.orgId)
    .where('pushDeviceId', '=', connection.pushDeviceId)
    .where('receivedAt', 'is', null)
    .where('connectionId', 'is distinct from', connection.id)
    .orderBy('sequenceNumber')
    .limit(MAX_DELIVERIES_PER_MESSAGE)
    .forUpdate()
    .skipLocked();

  const rows = await database
    .with('pending', () => pendingIds)
    .with('claimed', query =>
      query
        .updateTable('alertDeliveries')
        .set({ connectionId: connection.id })
        .where('id', 'in', query.selectFrom('pending').select('id'))
        .returningAll(),
    )
    .selectFrom('claimed')
    .leftJoin('alerts', 'alerts.id', 'claimed.alertId')
    .leftJoin('incidents', 'incidents.id', 'alerts.incidentId')
    .leftJoin('tags', 'tags.id', 'alerts.tagId')
    .select(({ fn }) => [
      'claimed.id',
      'claimed.kind',
      'claimed.alertId',
      'alerts.incidentId',
      'alerts.tagId',
      'tags.deviceId',
      'tags.name as tagName',
      'incidents.startedAt as incidentStartedAt',
      'incidents.violationCount as incidentViolationCount',
      fn.coalesce('escalationEventId', 'incidents.worstEventId').as('eventId'),
    ])
    .orderBy('claimed.sequenceNumber')
    .execute();

  const eventIds = rows.flatMap(row => row.eventId ?? []);
  const getEvent = await loadEventLookup(database, connection.orgId, eventIds);
  return rows.map(row =>
    row.eventId
      ? alertDeliverySchema.parse({ ...row, event: getEvent(row.eventId) })
      : { id: row.id, kind: 'test' },
  );
}

import { sql } from 'kysely';

import {
  alertDeliverySchema,
  MAX_DELIVERIES_PER_MESSAGE,
  type PushDelivery,
} from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import { loadEventLookup } from '../events/loadEventLookup';
import type { PushConnection } from './PushSender';

// A phone shows one notification per tag, so an alert of an acknowledged
// incident must not replace that of an open one.
const DISPLAYED_INCIDENT_ID = sql<string>`
  CASE WHEN own_incident.is_open THEN own_incident.id ELSE coalesce((
    SELECT other.id FROM incidents AS other
    WHERE other.org_id = alerts.org_id AND other.tag_id = alerts.tag_id
      AND other.is_open
    ORDER BY other.last_alert_at DESC LIMIT 1
  ), own_incident.id) END`;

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
    .leftJoin('incidents as ownIncident', 'ownIncident.id', 'alerts.incidentId')
    .leftJoin('incidents', join =>
      join.on('incidents.id', '=', DISPLAYED_INCIDENT_ID),
    )
    .leftJoin('tags', 'tags.id', 'alerts.tagId')
    .select([
      'claimed.id',
      'claimed.kind',
      'claimed.alertId',
      'claimed.escalationEventId',
      'ownIncident.isOpen',
      'incidents.id as incidentId',
      'alerts.tagId',
      'tags.deviceId',
      'tags.name as tagName',
      'incidents.startedAt as incidentStartedAt',
      'incidents.violationCount as incidentViolationCount',
      'incidents.worstEventId',
    ])
    .orderBy('claimed.sequenceNumber')
    .execute();

  const deliveries = rows.map(row =>
    row.isOpen
      ? { ...row, eventId: row.escalationEventId ?? row.worstEventId }
      : { ...row, eventId: row.worstEventId, kind: 'updated' },
  );
  const eventIds = deliveries.flatMap(row => row.eventId ?? []);
  const getEvent = await loadEventLookup(database, connection.orgId, eventIds);
  return deliveries.map(row =>
    row.eventId
      ? alertDeliverySchema.parse({ ...row, event: getEvent(row.eventId) })
      : { id: row.id, kind: 'test' },
  );
}

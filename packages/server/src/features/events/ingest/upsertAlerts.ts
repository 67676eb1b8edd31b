import { type AlertRecord, toTimestamp } from '@haulfinch/data';

import { toColumnArrays } from '../../../database/toColumnArrays';
import type { IngestContext } from './types';

const UPSERT_ALERTS = `
  INSERT INTO alerts (
    org_id, tag_id, configured_at, created_at,
    id, incident_id, event_id, sensor, occurred_at,
    violation_count, worst_event_id, worst_excess
  )
  SELECT $1, $2, $3, $4, * FROM unnest(
    $5::uuid[], $6::uuid[], $7::uuid[], $8::sensor[], $9::timestamptz[],
    $10::integer[], $11::uuid[], $12::float8[]
  )
  ON CONFLICT (id) DO UPDATE SET
    violation_count = excluded.violation_count,
    worst_event_id = excluded.worst_event_id,
    worst_excess = excluded.worst_excess`;

export async function upsertAlerts(
  { client, tag, nowMs }: IngestContext,
  alerts: readonly AlertRecord[],
): Promise<void> {
  const createdAt = toTimestamp(nowMs);
  const columns = toColumnArrays(alerts, [
    'id',
    'incidentId',
    'eventId',
    'sensor',
    'occurredAt',
    'violationCount',
    'worstEventId',
    'worstExcess',
  ]);
  await client.query({
    name: 'upsert_alerts',
    text: UPSERT_ALERTS,
    values: [tag.orgId, tag.id, tag.configuredAt, createdAt, ...columns],
  });
}

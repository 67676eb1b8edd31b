import type { IncidentRecord } from '@haulfinch/data';

import { toColumnArrays } from '../../../database/toColumnArrays';
import type { IngestContext } from './types';

const UPSERT_INCIDENTS = `
  INSERT INTO incidents (
    org_id, tag_id, configured_at,
    id, sensor, started_at, ended_at,
    violation_count, alert_count, lowest_value, highest_value,
    worst_event_id, worst_excess, last_alert_at
  )
  SELECT $1, $2, $3, * FROM unnest(
    $4::uuid[], $5::sensor[], $6::timestamptz[], $7::timestamptz[],
    $8::integer[], $9::integer[], $10::float8[], $11::float8[],
    $12::uuid[], $13::float8[], $14::timestamptz[]
  )
  ON CONFLICT (id) DO UPDATE SET
    started_at = excluded.started_at,
    ended_at = excluded.ended_at,
    violation_count = excluded.violation_count,
    alert_count = excluded.alert_count,
    lowest_value = excluded.lowest_value,
    highest_value = excluded.highest_value,
    worst_event_id = excluded.worst_event_id,
    worst_excess = excluded.worst_excess,
    last_alert_at = excluded.last_alert_at`;

export async function upsertIncidents(
  { client, tag }: IngestContext,
  incidents: readonly IncidentRecord[],
): Promise<void> {
  const columns = toColumnArrays(incidents, [
    'id',
    'sensor',
    'startedAt',
    'endedAt',
    'violationCount',
    'alertCount',
    'lowestValue',
    'highestValue',
    'worstEventId',
    'worstExcess',
    'lastAlertAt',
  ]);
  await client.query({
    name: 'upsert_incidents',
    text: UPSERT_INCIDENTS,
    values: [tag.orgId, tag.id, tag.configuredAt, ...columns],
  });
}

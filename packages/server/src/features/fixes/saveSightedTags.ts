import { sql } from 'kysely';

import type { Tag } from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';

/** Stores the fields that `applySighting` changes. `tags` must be locked. */
export async function saveSightedTags(
  transaction: Queryable,
  orgId: string,
  tags: readonly Tag[],
): Promise<void> {
  const getColumn = (key: keyof Tag) => tags.map(tag => tag[key]);
  await sql`
    UPDATE tags SET
      battery_pct = sighted.battery_pct,
      last_battery_at = sighted.last_battery_at,
      condition = sighted.condition,
      last_seen_at = sighted.last_seen_at,
      last_lat = sighted.last_lat,
      last_lng = sighted.last_lng,
      last_position_at = sighted.last_position_at,
      revision = revision + 1
    FROM (
      SELECT
        unnest(${getColumn('id')}::uuid[]) AS id,
        unnest(${getColumn('batteryPct')}::integer[]) AS battery_pct,
        unnest(${getColumn('lastBatteryAt')}::timestamptz[]) AS last_battery_at,
        unnest(${getColumn('condition')}::tag_condition[]) AS condition,
        unnest(${getColumn('lastSeenAt')}::timestamptz[]) AS last_seen_at,
        unnest(${getColumn('lastLat')}::float8[]) AS last_lat,
        unnest(${getColumn('lastLng')}::float8[]) AS last_lng,
        unnest(${getColumn('lastPositionAt')}::timestamptz[]) AS last_position_at
    ) AS sighted
    WHERE tags.org_id = ${orgId} AND tags.id = sighted.id
  `.execute(transaction);
}

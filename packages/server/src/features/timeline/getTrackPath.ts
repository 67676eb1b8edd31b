import { sql } from 'kysely';

import {
  EVENT_POSITION_WINDOW_MS,
  MAX_PATH_POINT_COUNT,
  type Position,
  type Tag,
  type TimeRange,
} from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import { isWithinRange } from '../../database/isWithinRange';

/**
 * The fixes, and the position of each read-out that has no fix near its time.
 * An event's position is that of the read-out, minutes after the event, so
 * beside a fix it would make the path run backwards.
 */
export async function getTrackPath(
  database: Queryable,
  tag: Tag,
  range: TimeRange,
): Promise<Position[]> {
  const isOfTag = sql`org_id = ${tag.orgId} AND tag_id = ${tag.id}`;
  const positionWindow = sql`${EVENT_POSITION_WINDOW_MS} * interval '1 millisecond'`;
  const lastSampleIndex = MAX_PATH_POINT_COUNT - 1;

  const { rows } = await sql<Position>`
    WITH event_points AS (
      SELECT occurred_at, lat, lng,
        lead(lat) OVER by_time AS next_lat, lead(lng) OVER by_time AS next_lng
      FROM events
      WHERE ${isOfTag} AND ${isWithinRange('occurredAt', range)}
        AND lat IS NOT NULL AND NOT has_invalid_clock
      WINDOW by_time AS (ORDER BY occurred_at)
    ), points AS (
      SELECT recorded_at, lat, lng FROM fixes
      WHERE ${isOfTag} AND ${isWithinRange('recordedAt', range)}
      UNION ALL
      SELECT occurred_at, lat, lng FROM event_points
      WHERE (lat, lng) IS DISTINCT FROM (next_lat, next_lng) AND (
        -- Not NOT EXISTS, which PostgreSQL can plan as a scan of all fixes per event.
        SELECT min(recorded_at) FROM fixes
        WHERE ${isOfTag} AND ${isWithinRange('recordedAt', range)}
          AND recorded_at >= occurred_at - ${positionWindow}
          AND recorded_at <= occurred_at + ${positionWindow}
      ) IS NULL
    ), indexed_points AS (
      SELECT lat, lng, row_number() OVER (ORDER BY recorded_at) - 1 AS point_index
      FROM points
    )
    SELECT lat, lng FROM indexed_points
    WHERE point_index IN (
      SELECT sample_index * (SELECT max(point_index) FROM indexed_points) / ${lastSampleIndex}
      FROM generate_series(0, ${lastSampleIndex}) AS sample_index
    )
    ORDER BY point_index
  `.execute(database);
  return rows;
}

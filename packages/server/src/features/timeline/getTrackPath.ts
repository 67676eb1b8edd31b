import { type RawBuilder, sql } from 'kysely';

import {
  EVENT_POSITION_WINDOW_MS,
  MAX_PATH_POINT_COUNT,
  type Position,
  type Tag,
  type TimeRange,
} from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import { isWithinRange } from '../../database/isWithinRange';

/** Larger than the path, because downsampling evens out a sample's random spacing. */
const FIX_SAMPLE_SIZE = 2 * MAX_PATH_POINT_COUNT;
const EVENT_SAMPLE_SIZE = MAX_PATH_POINT_COUNT;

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
  const fixPositions = sql`(
    SELECT id, recorded_at, lat, lng FROM fixes
    WHERE ${isOfTag} AND ${isWithinRange('recordedAt', range)}
  )`;
  const eventPositions = sql`(
    SELECT id, occurred_at AS recorded_at, lat, lng FROM events
    WHERE ${isOfTag} AND ${isWithinRange('occurredAt', range)}
      AND lat IS NOT NULL AND NOT has_invalid_clock
  )`;
  // Hash order is indexed, so a sample's cost does not grow with the history.
  // Unlike steps in time, it spends no points on the gaps between trips.
  const fixSample = sql`(
    ${fixPositions} ORDER BY uuid_hash(id) LIMIT ${FIX_SAMPLE_SIZE}
  )`;
  const eventSample = sql`(
    SELECT DISTINCT ON (hashfloat8(lat), lng) * FROM ${eventPositions} AS event_positions
    ORDER BY hashfloat8(lat), lng, recorded_at DESC LIMIT ${EVENT_SAMPLE_SIZE}
  )`;

  const { rows } = await sql<Position>`
    WITH event_points AS (
      SELECT recorded_at AS occurred_at, lat, lng,
        lead(lat) OVER by_time AS next_lat, lead(lng) OVER by_time AS next_lng
      FROM ${addFirstAndLast(eventSample, eventPositions)} AS event_sample
      WINDOW by_time AS (ORDER BY recorded_at)
    ), points AS (
      SELECT recorded_at, lat, lng
      FROM ${addFirstAndLast(fixSample, fixPositions)} AS fix_sample
      UNION ALL
      SELECT occurred_at, lat, lng FROM event_points
      WHERE (lat, lng) IS DISTINCT FROM (next_lat, next_lng) AND (
        -- Not NOT EXISTS, which PostgreSQL can plan as a scan of all fixes per event.
        SELECT min(recorded_at) FROM ${fixPositions} AS fix_positions
        WHERE recorded_at >= occurred_at - ${positionWindow}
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

function addFirstAndLast(
  sample: RawBuilder<unknown>,
  positions: RawBuilder<unknown>,
) {
  return sql`(
    ${sample}
    UNION (${positions} ORDER BY recorded_at LIMIT 1)
    UNION (${positions} ORDER BY recorded_at DESC LIMIT 1)
  )`;
}

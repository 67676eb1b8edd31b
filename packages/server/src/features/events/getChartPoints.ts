import { isDeepStrictEqual } from 'node:util';

import { sql } from 'kysely';

import {
  type ChartPoint,
  type ChartQuery,
  MAX_CHART_POINT_COUNT,
  type Tag,
  type Timestamp,
  toTimestamp,
} from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';

/** A bucket contributes its lowest and its highest event. */
const BUCKET_COUNT = MAX_CHART_POINT_COUNT / 2;

type Extreme = [value: number, epochMs: number];

export async function getChartPoints(
  database: Queryable,
  { orgId, id: tagId }: Tag,
  { sensor, from, to }: ChartQuery,
): Promise<ChartPoint[]> {
  const sensorEvents = database
    .selectFrom('events')
    .where(({ and }) => and({ orgId, tagId, sensor }));
  const selectEvents = (start: Timestamp, end: Timestamp) =>
    sensorEvents.where(({ between }) => between('occurredAt', start, end));

  const points = await selectEvents(from, to)
    .select(['occurredAt', 'value'])
    .orderBy('occurredAt')
    .orderBy('id')
    .limit(MAX_CHART_POINT_COUNT + 1)
    .execute();
  if (points.length <= MAX_CHART_POINT_COUNT) return points;

  // The buckets span the events, which can fill a small part of the range.
  const { firstAt, lastAt } = await selectEvents(from, to)
    .select(({ fn }) => [
      fn.min('occurredAt').as('firstAt'),
      fn.max('occurredAt').as('lastAt'),
    ])
    .executeTakeFirstOrThrow();
  const epochMs = sql`round(date_part('epoch', occurred_at) * 1000)`;
  const buckets = await selectEvents(firstAt, lastAt)
    // Arrays compare element by element, so one pass finds a value with its time.
    .select([
      sql<Extreme>`min(ARRAY[value, ${epochMs}])`.as('lowest'),
      sql<Extreme>`max(ARRAY[value, ${epochMs}])`.as('highest'),
    ])
    .groupBy(
      sql`width_bucket(
        ${epochMs}, ${Date.parse(firstAt)}, ${Date.parse(lastAt) + 1}, ${BUCKET_COUNT}
      )`,
    )
    .execute();

  return buckets
    .flatMap(({ lowest, highest }) =>
      isDeepStrictEqual(lowest, highest) ? [lowest] : [lowest, highest],
    )
    .sort(([, leftMs], [, rightMs]) => leftMs - rightMs)
    .map(([value, timeMs]) => ({ occurredAt: toTimestamp(timeMs), value }));
}

import { sql } from 'kysely';

import {
  type EventPageQuery,
  type Page,
  type SensorEvent,
  SENSORS,
  type Tag,
  type TimelineQuery,
} from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import { applyKeyset, createPage } from '../../http/pagination';

export async function listEvents(
  database: Queryable,
  tag: Tag,
  page: EventPageQuery,
): Promise<Page<SensorEvent>> {
  const rows = await selectEventRows(database, tag, page);
  return createPage(rows, page, row => [row.occurredAt, row.id]);
}

/**
 * Selects up to `page.limit + 1` events, newest first. It merges one page per
 * sensor, so that one index serves the list with and without a sensor filter.
 */
export function selectEventRows(
  database: Queryable,
  tag: Tag,
  page: EventPageQuery & TimelineQuery,
): Promise<SensorEvent[]> {
  const sensors = page.sensor ? [page.sensor] : SENSORS;
  const sensorEvents = database
    .selectFrom('events')
    .selectAll()
    .where('orgId', '=', tag.orgId)
    .where('tagId', '=', tag.id)
    .whereRef('sensor', '=', sql.ref('listedSensor'))
    .$if(page.excludesOrdinaryEvents === true, query =>
      query.where('isViolation', '=', true),
    );
  const sensorPage = applyKeyset(sensorEvents, page, {
    timeColumn: 'occurredAt',
    idColumn: 'id',
  });

  return database
    .selectFrom(sql`unnest(${sensors}::sensor[])`.as('listedSensor'))
    .crossJoinLateral(sensorPage.as('event'))
    .selectAll('event')
    .orderBy('event.occurredAt', 'desc')
    .orderBy('event.id', 'desc')
    .limit(page.limit + 1)
    .execute();
}

import type { SensorEvent } from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';

/** Loads the event behind each row's `worstEventId`, in one query. */
export async function attachWorstEvents<Row extends { worstEventId: string }>(
  database: Queryable,
  orgId: string,
  rows: readonly Row[],
): Promise<(Row & { worstEvent: SensorEvent })[]> {
  if (rows.length === 0) return [];
  const eventIds = rows.map(row => row.worstEventId);
  const events = await database
    .selectFrom('events')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('id', 'in', eventIds)
    .execute();
  const eventsById = new Map(events.map(event => [event.id, event]));

  return rows.map(row => {
    const worstEvent = eventsById.get(row.worstEventId);
    if (!worstEvent) throw new Error(`Event ${row.worstEventId} is not stored`);
    return { ...row, worstEvent };
  });
}

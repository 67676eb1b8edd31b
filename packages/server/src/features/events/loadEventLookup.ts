import type { SensorEvent } from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';

/** Loads `eventIds` in one query, and returns a function that gets each by id. */
export async function loadEventLookup(
  database: Queryable,
  orgId: string,
  eventIds: readonly string[],
): Promise<(eventId: string) => SensorEvent> {
  const query = database
    .selectFrom('events')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('id', 'in', eventIds);
  const events = eventIds.length > 0 ? await query.execute() : [];
  const eventsById = new Map(events.map(event => [event.id, event]));

  return eventId => {
    const event = eventsById.get(eventId);
    if (!event) throw new Error(`Event ${eventId} is not stored`);
    return event;
  };
}

import {
  type EventDetail,
  type EventDetailQuery,
  getGroupingTime,
  type Incident,
  type Tag,
} from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import type { Tables } from '../../database/tables';
import { HttpError } from '../../http/errors';
import { loadEventLookup } from './loadEventLookup';

export async function getEventDetail(
  database: Queryable,
  tag: Tag,
  { sensor, occurredAt, tagSeq }: EventDetailQuery,
): Promise<EventDetail> {
  const row = await database
    .selectFrom('events')
    .innerJoin('users', 'users.id', 'events.readBy')
    .selectAll('events')
    .select('users.email as readByEmail')
    .where('events.orgId', '=', tag.orgId)
    .where(({ and }) => and({ tagId: tag.id, sensor, occurredAt, tagSeq }))
    .orderBy('sequenceEpoch', 'desc')
    .executeTakeFirst();
  if (!row) {
    throw new HttpError(404, {
      code: 'notFound',
      message: 'This reading has not reached the server.',
    });
  }
  const { readByEmail, ...event } = row;
  const incident = event.isViolation
    ? await getIncident(database, tag, event)
    : null;
  return { event, tagName: tag.name, readByEmail, incident };
}

async function getIncident(
  database: Queryable,
  tag: Tag,
  violation: Tables['events'],
): Promise<Incident> {
  const { orgId, tagId, sensor, configuredAt, uploadedAt } = violation;
  const groupingTime = getGroupingTime(violation, Date.parse(uploadedAt));
  const incident = await database
    .selectFrom('incidents')
    .selectAll()
    .where(({ and }) => and({ orgId, tagId, sensor, configuredAt }))
    .where('startedAt', '<=', groupingTime)
    .where('endedAt', '>=', groupingTime)
    // Late uploads can make incidents overlap. Each keeps its own worst event.
    .orderBy(builder => builder('worstEventId', '=', violation.id), 'desc')
    .orderBy('startedAt')
    .executeTakeFirstOrThrow();
  const { worstEventId } = incident;
  const getEvent = await loadEventLookup(database, orgId, [worstEventId]);
  return { ...incident, tagName: tag.name, worstEvent: getEvent(worstEventId) };
}

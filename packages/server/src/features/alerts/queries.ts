import { sql } from 'kysely';

import type {
  Alert,
  AlertPageQuery,
  Incident,
  IncidentPageQuery,
  Page,
  User,
} from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import { applyKeyset, createPage } from '../../http/pagination';
import { loadEventLookup } from '../events/loadEventLookup';
import { selectRemovedTagIds } from '../tags/queries';

export async function listAlerts(
  database: Queryable,
  user: User,
  { incidentId, ...page }: AlertPageQuery,
): Promise<Page<Alert>> {
  const query = database
    .selectFrom('alerts')
    .selectAll()
    .where(({ and }) => and({ orgId: user.orgId, incidentId }))
    .where(hasReadableTag(database, user));
  const timeColumn = incidentId ? 'occurredAt' : 'createdAt';
  const rows = await applyKeyset(query, page, {
    timeColumn,
    idColumn: 'id',
  }).execute();
  return createPage(rows, page, row => [row[timeColumn], row.id]);
}

export async function listIncidents(
  database: Queryable,
  user: User,
  { isOpen, ...page }: IncidentPageQuery,
): Promise<Page<Incident>> {
  const query = database
    .selectFrom('incidents')
    .innerJoin('tags', 'tags.id', 'incidents.tagId')
    .selectAll('incidents')
    .select('tags.name as tagName')
    .where('incidents.orgId', '=', user.orgId)
    .$call(incidents =>
      isOpen === undefined ? incidents : incidents.where('isOpen', '=', isOpen),
    )
    .where(hasReadableTag(database, user));
  const rows = await applyKeyset(query, page, {
    timeColumn: 'incidents.lastAlertAt',
    idColumn: 'incidents.id',
  }).execute();
  const eventIds = rows.map(row => row.worstEventId);
  const getEvent = await loadEventLookup(database, user.orgId, eventIds);
  const incidents = rows.map(row => ({
    ...row,
    worstEvent: getEvent(row.worstEventId),
  }));
  return createPage(incidents, page, row => [row.lastAlertAt, row.id]);
}

export async function countOpenIncidents(
  database: Queryable,
  user: User,
): Promise<number> {
  const { openCount } = await selectOpenIncidents(database, user.orgId)
    .where(hasReadableTag(database, user))
    .select(({ fn }) => fn.countAll<number>().as('openCount'))
    .executeTakeFirstOrThrow();
  return openCount;
}

/** One row per tag with an open incident: the newest alert of those incidents. */
export function selectNewestOpenAlerts(database: Queryable, orgId: string) {
  return selectOpenIncidents(database, orgId)
    .innerJoin('alerts', 'alerts.incidentId', 'incidents.id')
    .distinctOn('incidents.tagId')
    .select(['alerts.id as alertId', 'incidents.lastAlertAt'])
    .orderBy('incidents.tagId')
    .orderBy('alerts.occurredAt', 'desc');
}

function selectOpenIncidents(database: Queryable, orgId: string) {
  return database
    .selectFrom('incidents')
    .where('incidents.orgId', '=', orgId)
    .where('incidents.isOpen', '=', true);
}

/** `canReadTag` as a condition on a row's `tag_id`. */
function hasReadableTag(database: Queryable, { orgId, role }: User) {
  if (role === 'manager') return sql.lit<boolean>(true);
  return sql<boolean>`tag_id NOT IN ${selectRemovedTagIds(database, orgId)}`;
}

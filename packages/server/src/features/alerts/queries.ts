import type { Alert, Incident, Page, PageQuery } from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import { applyKeyset, createPage } from '../../http/pagination';
import { attachWorstEvents } from './attachWorstEvents';

export async function listAlerts(
  database: Queryable,
  orgId: string,
  page: PageQuery,
): Promise<Page<Alert>> {
  const query = database
    .selectFrom('alerts')
    .selectAll()
    .where('orgId', '=', orgId);
  const rows = await applyKeyset(query, page, {
    timeColumn: 'createdAt',
    idColumn: 'id',
  }).execute();
  return createPage(rows, page, row => [row.createdAt, row.id]);
}

export async function listIncidents(
  database: Queryable,
  orgId: string,
  page: PageQuery,
): Promise<Page<Incident>> {
  const query = database
    .selectFrom('incidents')
    .innerJoin('tags', 'tags.id', 'incidents.tagId')
    .selectAll('incidents')
    .select('tags.name as tagName')
    .where('incidents.orgId', '=', orgId);
  const rows = await applyKeyset(query, page, {
    timeColumn: 'incidents.lastAlertAt',
    idColumn: 'incidents.id',
  }).execute();
  const incidents = await attachWorstEvents(database, orgId, rows);
  return createPage(incidents, page, row => [row.lastAlertAt, row.id]);
}

import type { Page, PageQuery, ProfileTemplate } from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import { HttpError } from '../../http/errors';
import { applyKeyset, createPage } from '../../http/pagination';

export async function listTemplates(
  database: Queryable,
  orgId: string,
  page: PageQuery,
): Promise<Page<ProfileTemplate>> {
  const query = database
    .selectFrom('templates')
    .selectAll()
    .where('orgId', '=', orgId);
  const rows = await applyKeyset(query, page, {
    timeColumn: 'createdAt',
    idColumn: 'id',
  }).execute();
  return createPage(rows, page, row => [row.createdAt, row.id]);
}

/**
 * Returns `profileId` if the organisation has that template, otherwise null:
 * a template can be deleted while a phone that applied it is offline.
 */
export async function resolveProfileId(
  transaction: Queryable,
  orgId: string,
  profileId: string | null | undefined,
): Promise<string | null> {
  if (!profileId) return null;
  const template = await transaction
    .selectFrom('templates')
    .select('id')
    .where('orgId', '=', orgId)
    .where('id', '=', profileId)
    .forKeyShare()
    .executeTakeFirst();
  return template?.id ?? null;
}

/** Throws a 404 unless the organisation has the template. */
export async function lockTemplate(
  transaction: Queryable,
  orgId: string,
  id: string,
): Promise<void> {
  const template = await transaction
    .selectFrom('templates')
    .select('id')
    .where(({ and }) => and({ orgId, id }))
    .forUpdate()
    .executeTakeFirst();
  if (template) return;
  throw new HttpError(404, {
    code: 'notFound',
    message: 'This template no longer exists.',
  });
}

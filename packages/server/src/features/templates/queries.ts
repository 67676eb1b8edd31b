import { v7 as createId } from 'uuid';
import type { z } from 'zod';

import {
  getCurrentTimestamp,
  getNameKey,
  nameSchema,
  type Page,
  type PageQuery,
  type ProfileTemplate,
  tagConfigurationSchema,
} from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import { applyKeyset, createPage } from '../../http/pagination';

type TemplateInput = Pick<ProfileTemplate, 'orgId' | 'name' | 'description'> &
  z.input<typeof tagConfigurationSchema>;

export async function createTemplate(
  database: Queryable,
  input: TemplateInput,
): Promise<ProfileTemplate> {
  const template = {
    ...tagConfigurationSchema.parse(input),
    id: createId(),
    orgId: input.orgId,
    name: nameSchema.parse(input.name),
    description: input.description,
    updatedAt: getCurrentTimestamp(),
  };
  await database
    .insertInto('templates')
    .values({
      ...template,
      nameKey: getNameKey(template.name),
      createdAt: template.updatedAt,
    })
    .execute();
  return template;
}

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

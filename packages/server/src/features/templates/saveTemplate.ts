import { v7 as createId } from 'uuid';

import {
  type CreateTemplateBody,
  getCurrentTimestamp,
  getNameKey,
  pickConfiguration,
  type ProfileTemplate,
  type TemplateBody,
} from '@haulfinch/data';

import type { Database, Queryable } from '../../database/createDatabase';
import { isConstraintViolation } from '../../database/isConstraintViolation';
import { createNameTakenError, HttpError } from '../../http/errors';
import { lockTemplate } from './queries';

/** Inserts the template or replaces the one with its id, so a retry adds none. */
export async function saveTemplate(
  database: Queryable,
  orgId: string,
  body: CreateTemplateBody,
): Promise<ProfileTemplate> {
  const id = body.id ?? createId();
  const columns = {
    ...pickConfiguration(body),
    name: body.name,
    nameKey: getNameKey(body.name),
    description: body.description ?? '',
    updatedAt: getCurrentTimestamp(),
  };
  try {
    return await database
      .insertInto('templates')
      .values({ ...columns, id, orgId, createdAt: columns.updatedAt })
      .onConflict(conflict =>
        conflict
          .column('id')
          .doUpdateSet(columns)
          .where('templates.orgId', '=', orgId),
      )
      .returningAll()
      .executeTakeFirstOrThrow(createIdTakenError);
  } catch (error) {
    if (!isConstraintViolation(error, 'templates_name_unique')) throw error;
    throw createNameTakenError('Another template already has this name');
  }
}

export function updateTemplate(
  database: Database,
  orgId: string,
  id: string,
  body: TemplateBody,
): Promise<ProfileTemplate> {
  return database.transaction().execute(async transaction => {
    await lockTemplate(transaction, orgId, id);
    return saveTemplate(transaction, orgId, { ...body, id });
  });
}

function createIdTakenError(): HttpError {
  return new HttpError(409, {
    code: 'idTaken',
    message: 'This template could not be saved. Create it again.',
  });
}

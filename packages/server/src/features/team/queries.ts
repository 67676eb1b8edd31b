import type { Page, PageQuery, User } from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import { HttpError } from '../../http/errors';
import { applyKeyset, createPage } from '../../http/pagination';
import { createForbiddenError } from '../auth/requireManager';

export async function listMembers(
  database: Queryable,
  orgId: string,
  query: PageQuery,
): Promise<Page<User>> {
  const rows = await applyKeyset(selectMembers(database, orgId), query, {
    timeColumn: 'createdAt',
    idColumn: 'id',
  }).execute();
  return createPage(rows, query, row => [row.createdAt, row.id]);
}

export async function getMember(
  database: Queryable,
  orgId: string,
  id: string,
): Promise<User> {
  const member = await selectMembers(database, orgId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (member) return member;
  throw new HttpError(404, {
    code: 'notFound',
    message: 'This person is not in your team.',
  });
}

/**
 * Serialises changes to the team. Throws 403 if the change that held the lock
 * before has removed or demoted `manager`.
 */
export async function lockTeam(
  transaction: Queryable,
  manager: User,
): Promise<void> {
  await transaction
    .selectFrom('organisations')
    .select('id')
    .where('id', '=', manager.orgId)
    .forNoKeyUpdate()
    .execute();
  const member = await selectMembers(transaction, manager.orgId)
    .where('id', '=', manager.id)
    .executeTakeFirst();
  if (member?.role !== 'manager') throw createForbiddenError();
}

export async function assertIsNotLastManager(
  transaction: Queryable,
  member: User,
): Promise<void> {
  const otherManager = await selectMembers(transaction, member.orgId)
    .where('role', '=', 'manager')
    .where('id', '<>', member.id)
    .limit(1)
    .executeTakeFirst();
  if (otherManager) return;
  throw new HttpError(409, {
    code: 'lastManager',
    message:
      'A team needs at least one manager. Make someone else a manager first.',
  });
}

function selectMembers(database: Queryable, orgId: string) {
  return database
    .selectFrom('users')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('removedAt', 'is', null);
}

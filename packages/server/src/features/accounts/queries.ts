import { v7 as createId } from 'uuid';

import {
  createTextSchema,
  emailSchema,
  getCurrentTimestamp,
  type Organisation,
  type User,
} from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';

const MAX_ORGANISATION_NAME_LENGTH = 100;

const organisationNameSchema = createTextSchema(
  MAX_ORGANISATION_NAME_LENGTH,
).min(1, 'Enter a name');

export async function createOrganisation(
  database: Queryable,
  { name, managerEmail }: { name: string; managerEmail: string },
): Promise<{ organisation: Organisation; manager: User }> {
  const organisation = {
    id: createId(),
    name: organisationNameSchema.parse(name),
  };
  return database.transaction().execute(async transaction => {
    await transaction
      .insertInto('organisations')
      .values(organisation)
      .execute();
    const manager = await createUser(transaction, {
      orgId: organisation.id,
      email: managerEmail,
      role: 'manager',
    });
    return { organisation, manager };
  });
}

export async function createUser(
  database: Queryable,
  { orgId, email, role }: Pick<User, 'orgId' | 'email' | 'role'>,
): Promise<User> {
  const user = await database
    .insertInto('users')
    .values({
      id: createId(),
      orgId,
      email: emailSchema.parse(email),
      role,
      createdAt: getCurrentTimestamp(),
    })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!user) throw new Error(`A user with email ${email} already exists`);
  return user;
}

export function getOrganisation(
  database: Queryable,
  orgId: string,
): Promise<Organisation> {
  return database
    .selectFrom('organisations')
    .selectAll()
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
}

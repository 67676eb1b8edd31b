import { v7 as createId } from 'uuid';

import {
  createTextSchema,
  emailSchema,
  getCurrentTimestamp,
  type Organisation,
  type User,
} from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import { isConstraintViolation } from '../../database/isConstraintViolation';
import { HttpError } from '../../http/errors';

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

/**
 * A user who was removed from this organisation gets the same id back, which
 * the upload queue on their phone is stored under.
 */
export async function createUser(
  database: Queryable,
  { orgId, email, role }: Pick<User, 'orgId' | 'email' | 'role'>,
): Promise<User> {
  // A sign-in that raced with the member's removal can have left a session.
  const removedUser = database
    .selectFrom('users')
    .select('id')
    .where(({ and }) => and({ orgId, email }))
    .where('removedAt', 'is not', null);
  await database
    .deleteFrom('sessions')
    .where('userId', 'in', removedUser)
    .execute();

  const user = await database
    .insertInto('users')
    .values({
      id: createId(),
      orgId,
      email: emailSchema.parse(email),
      role,
      createdAt: getCurrentTimestamp(),
    })
    .onConflict(conflict =>
      conflict
        .columns(['orgId', 'email'])
        .doUpdateSet({ role, removedAt: null, hasNotificationsEnabled: true })
        .where('users.removedAt', 'is not', null),
    )
    .returningAll()
    .executeTakeFirst()
    .catch((error: unknown) => {
      if (isConstraintViolation(error, 'users_email_unique')) return undefined;
      throw error;
    });
  if (user) return user;

  const message = `${email} already has an account`;
  throw new HttpError(409, {
    code: 'emailTaken',
    message,
    fieldErrors: { email: message },
  });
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

import {
  type CreateUserBody,
  getCurrentTimestamp,
  type Role,
  type User,
} from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import { createUser } from '../accounts/queries';
import { deletePushDevices } from '../push/devices';
import { assertIsNotLastManager, getMember, lockTeam } from './queries';

export function addMember(
  database: Queryable,
  manager: User,
  body: CreateUserBody,
): Promise<User> {
  return database.transaction().execute(async transaction => {
    await lockTeam(transaction, manager);
    return createUser(transaction, { ...body, orgId: manager.orgId });
  });
}

export function changeRole(
  database: Queryable,
  manager: User,
  userId: string,
  role: Role,
): Promise<User> {
  const { orgId } = manager;
  return database.transaction().execute(async transaction => {
    await lockTeam(transaction, manager);
    const member = await getMember(transaction, orgId, userId);
    if (role !== 'manager') await assertIsNotLastManager(transaction, member);

    // Before the devices are deleted: registering one waits for this row.
    await transaction
      .updateTable('users')
      .set({ role })
      .where(({ and }) => and({ orgId, id: userId }))
      .execute();
    if (role !== 'manager') await deletePushDevices(transaction, member);
    return { ...member, role };
  });
}

export function removeMember(
  database: Queryable,
  manager: User,
  userId: string,
): Promise<void> {
  const { orgId } = manager;
  return database.transaction().execute(async transaction => {
    await lockTeam(transaction, manager);
    const member = await getMember(transaction, orgId, userId);
    await assertIsNotLastManager(transaction, member);

    await transaction
      .updateTable('users')
      .set({ removedAt: getCurrentTimestamp() })
      .where(({ and }) => and({ orgId, id: userId }))
      .execute();
    await deletePushDevices(transaction, member);
    await transaction
      .deleteFrom('sessions')
      .where(({ and }) => and({ orgId, userId }))
      .execute();
    await transaction
      .deleteFrom('signInCodes')
      .where('userId', '=', userId)
      .execute();
  });
}

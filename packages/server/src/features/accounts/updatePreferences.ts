import type { UpdateCurrentUserBody, User } from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import { deletePushDevices } from '../push/devices';

export function updatePreferences(
  database: Queryable,
  user: User,
  { hasNotificationsEnabled = null, timeZone = null }: UpdateCurrentUserBody,
): Promise<User> {
  if (hasNotificationsEnabled === null && timeZone === null) {
    return Promise.resolve(user);
  }
  return database.transaction().execute(async transaction => {
    const updatedUser = await transaction
      .updateTable('users')
      .set({
        hasNotificationsEnabled: hasNotificationsEnabled ?? undefined,
        timeZone: timeZone ?? undefined,
      })
      .where('orgId', '=', user.orgId)
      .where('id', '=', user.id)
      .returningAll()
      .executeTakeFirstOrThrow();
    if (!updatedUser.hasNotificationsEnabled) {
      await deletePushDevices(transaction, user);
    }
    return updatedUser;
  });
}

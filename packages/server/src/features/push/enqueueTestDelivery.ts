import type { User } from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import { HttpError } from '../../http/errors';
import { notifyOutbox } from './outboxChannel';

export function enqueueTestDelivery(
  database: Queryable,
  { orgId, id: userId }: User,
  pushToken: string,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const device = await transaction
      .selectFrom('pushDevices')
      .select('id')
      .where(({ and }) => and({ orgId, userId, pushToken }))
      .forKeyShare()
      .executeTakeFirst();
    if (!device) {
      throw new HttpError(409, {
        code: 'deviceNotRegistered',
        message:
          'This phone is not set up for alerts yet. Turn notifications on, wait until it is connected, and try again.',
      });
    }
    await transaction
      .insertInto('alertDeliveries')
      .values({ orgId, pushDeviceId: device.id, kind: 'test' })
      .execute();
    await notifyOutbox(transaction, orgId);
  });
}

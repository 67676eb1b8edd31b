import { sql } from 'kysely';

import { isAlertRecipient, PUSH_CLOSE_CODES, type User } from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import { notifyOutbox } from './outboxChannel';
import type { PushConnection } from './PushSender';
import { STANDARD_CLOSE_CODES } from './socket';

/** Also closes the devices' sockets, on whichever process holds them. */
export async function deletePushDevices(
  database: Queryable,
  user: User,
): Promise<void> {
  const lockedIds = database
    .selectFrom('pushDevices')
    .select('id')
    .where('orgId', '=', user.orgId)
    .where('userId', '=', user.id)
    // Ingest locks devices in the same order, which prevents a deadlock.
    .orderBy('id')
    .forUpdate();
  await database
    .deleteFrom('pushDevices')
    .where('id', 'in', lockedIds)
    .execute();
  await notifyOutbox(database, user.orgId);
}

/** The close code that tells a phone why its device was deleted. */
export async function getUnregisteredCloseCode(
  database: Queryable,
  { orgId, sessionId }: PushConnection,
): Promise<number> {
  const user = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .where('sessions.orgId', '=', orgId)
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
  if (!user) return PUSH_CLOSE_CODES.unauthenticated;
  if (!isAlertRecipient(user)) return PUSH_CLOSE_CODES.forbidden;
  // Notifications are already on again, so the phone has to register anew.
  return STANDARD_CLOSE_CODES.normal;
}

/** Returns the state of each connection's device that still exists, by id. */
export async function getDeviceStates(
  database: Queryable,
  connections: readonly PushConnection[],
) {
  const pushDeviceIds = connections.map(({ pushDeviceId }) => pushDeviceId);
  const orgIds = connections.map(({ orgId }) => orgId);
  const states = await database
    .selectFrom('pushDevices as device')
    .select(({ exists, selectFrom }) => [
      'device.id',
      'device.connectionId',
      exists(
        selectFrom('alertDeliveries as delivery')
          .select('delivery.id')
          .whereRef('delivery.pushDeviceId', '=', 'device.id')
          .where('delivery.receivedAt', 'is', null)
          .whereRef(
            'delivery.connectionId',
            'is distinct from',
            'device.connectionId',
          ),
      ).as('hasPendingDeliveries'),
    ])
    .where(
      sql<boolean>`(device.id, device.org_id) IN (
        SELECT * FROM unnest(${pushDeviceIds}::uuid[], ${orgIds}::uuid[])
      )`,
    )
    .execute();
  return new Map(states.map(state => [state.id, state]));
}

import { sql } from 'kysely';
import { v7 as createId } from 'uuid';

import type { Queryable } from '../../database/createDatabase';
import type { Session } from '../auth/sessions';
import type { PushConnection } from './PushSender';

/**
 * Gives the device a new `connectionId`, which makes all its deliveries without
 * a receipt pending again.
 */
export function registerPushDevice(
  database: Queryable,
  { id: sessionId, user }: Session,
  pushToken: string,
) {
  const connectionId = createId();
  return database
    .insertInto('pushDevices')
    .values({
      id: createId(),
      orgId: user.orgId,
      userId: user.id,
      sessionId,
      pushToken,
      connectionId,
    })
    .onConflict(conflict =>
      conflict
        .columns(['orgId', 'userId', 'pushToken'])
        .doUpdateSet({ sessionId, connectionId }),
    )
    .returning(['id', 'orgId', 'connectionId'])
    .executeTakeFirstOrThrow();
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

import { sql } from 'kysely';
import { v7 as createId } from 'uuid';

import { isAlertRecipient } from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import type { Tables } from '../../database/tables';
import { selectNewestOpenAlerts } from '../alerts/queries';
import type { Session } from '../auth/sessions';

const MAX_BACKFILLED_TAG_COUNT = 50;

type PushDevice = Tables['pushDevices'];

/**
 * Gives the device a new `connectionId`, which makes all its deliveries without
 * a receipt pending again. Returns null unless the user receives alerts.
 */
export async function registerPushDevice(
  database: Queryable,
  { id: sessionId, user }: Session,
  pushToken: string,
): Promise<PushDevice | null> {
  if (!isAlertRecipient(user)) return null;
  const deviceKey = { orgId: user.orgId, userId: user.id, pushToken };
  const connection = { sessionId, connectionId: createId() };
  const storedDevice = await database
    .updateTable('pushDevices')
    .set(connection)
    .where(({ and }) => and(deviceKey))
    .returningAll()
    .executeTakeFirst();
  if (storedDevice) return storedDevice;

  const device = { id: createId(), ...deviceKey, ...connection };
  return database
    .transaction()
    .execute(transaction => insertDevice(transaction, device));
}

async function insertDevice(
  transaction: Queryable,
  device: PushDevice,
): Promise<PushDevice | null> {
  const { orgId, userId, sessionId, connectionId } = device;
  // Other registrations queue behind this one. After a timeout the phone reconnects.
  await sql`SET LOCAL lock_timeout = '2s'`.execute(transaction);
  // An ingest that opens an incident holds a shared lock on this row. So either
  // it finds the device, or the backfill finds its incident.
  const user = await transaction
    .selectFrom('users')
    .selectAll()
    .where(({ and }) => and({ orgId, id: userId }))
    .forUpdate()
    .executeTakeFirstOrThrow();
  if (!isAlertRecipient(user)) return null;

  const storedDevice = await transaction
    .insertInto('pushDevices')
    .values(device)
    .onConflict(conflict =>
      conflict
        .columns(['orgId', 'userId', 'pushToken'])
        .doUpdateSet({ sessionId, connectionId }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (storedDevice.id === device.id)
    await backfillDeliveries(transaction, device);
  return storedDevice;
}

/** Adds one delivery per tag with an open incident, oldest first. */
async function backfillDeliveries(
  transaction: Queryable,
  { orgId, id: pushDeviceId }: PushDevice,
): Promise<void> {
  const alerts = await transaction
    .selectFrom(selectNewestOpenAlerts(transaction, orgId).as('alert'))
    .select('alertId')
    .orderBy('lastAlertAt', 'desc')
    .limit(MAX_BACKFILLED_TAG_COUNT)
    .execute();
  if (alerts.length === 0) return;
  await transaction
    .insertInto('alertDeliveries')
    .values(
      alerts.toReversed().map(({ alertId }) => ({
        orgId,
        pushDeviceId,
        alertId,
        kind: 'opened',
      })),
    )
    .execute();
}

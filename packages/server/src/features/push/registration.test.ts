import { afterAll, expect, onTestFinished, test } from 'vitest';

import {
  buildEvent,
  registerTag,
  signInAsNewManager,
  uploadEvents,
} from '../../../../../test/support/server/apiFixtures';
import { openPushSocket } from '../../../../../test/support/server/openPushSocket';
import { registerPushSocket } from '../../../../../test/support/server/registerPushSocket';
import { startTestServer } from '../../../../../test/support/server/startTestServer';

const server = await startTestServer();
afterAll(server.stop);

/** Twice the size of the server's database pool. */
const BLOCKED_REGISTRATION_COUNT = 20;

async function startRegistration({ token }, pushToken) {
  const phone = await openPushSocket(server.serverUrl);
  phone.sendMessage({ type: 'register', sessionToken: token, pushToken });
  return phone;
}

/** The registrations wait for a row lock until the returned function is called. */
async function startBlockedRegistrations(count = BLOCKED_REGISTRATION_COUNT) {
  const manager = await signInAsNewManager(server);
  const client = await server.database.pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('BEGIN');
  await client.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [
    manager.user.id,
  ]);
  for (let index = 0; index < count; index += 1) {
    await startRegistration(manager, `blocked-installation-${index}`);
  }
  return () => client.query('ROLLBACK');
}

async function getPushTokens({ user }) {
  const devices = await server.database
    .selectFrom('pushDevices')
    .select('pushToken')
    .where('userId', '=', user.id)
    .execute();
  return devices.map(({ pushToken }) => pushToken);
}

test('stores an upload while 20 registrations wait', async () => {
  const manager = await signInAsNewManager(server);
  const tag = await registerTag(manager);
  await startBlockedRegistrations();

  const response = await uploadEvents(manager, tag, [buildEvent(1, 5)]);

  expect(response.insertedCount).toBe(1);
});

test('skips the registration of a socket that closed while it waited', async () => {
  const manager = await signInAsNewManager(server);
  const releaseLock = await startBlockedRegistrations();
  const phone = await startRegistration(manager, 'closed-installation');
  phone.close();
  await phone.closeCode;

  await releaseLock();
  await registerPushSocket(server.serverUrl, manager, 'open-installation');

  expect(await getPushTokens(manager)).toEqual(['open-installation']);
});

test('registers a phone queued behind two registrations whose lock is never released', async () => {
  const manager = await signInAsNewManager(server);
  await startBlockedRegistrations(2);

  await registerPushSocket(server.serverUrl, manager, 'open-installation');

  expect(await getPushTokens(manager)).toEqual(['open-installation']);
});

import { afterAll, beforeEach, expect, test } from 'vitest';

import { signInAsNewManager } from '../../../../../test/support/server/apiFixtures';
import { openPushSocket } from '../../../../../test/support/server/openPushSocket';
import {
  PUSH_TOKEN,
  registerPushSocket,
} from '../../../../../test/support/server/registerPushSocket';
import { startTestServer } from '../../../../../test/support/server/startTestServer';

const server = await startTestServer();
afterAll(server.stop);

let manager;
beforeEach(async () => {
  manager = await signInAsNewManager(server);
});

test('a new user has notifications on and the zone UTC', async () => {
  expect(await manager.get('/me')).toMatchObject({
    hasNotificationsEnabled: true,
    timeZone: 'UTC',
  });
});

test('changes only the given preferences', async () => {
  await manager.patch('/me', { timeZone: 'Asia/Kolkata' });

  const user = await manager.patch('/me', {
    hasNotificationsEnabled: false,
    timeZone: null,
  });

  expect(user).toMatchObject({
    hasNotificationsEnabled: false,
    timeZone: 'Asia/Kolkata',
  });
});

test('accepts an update without changes', async () => {
  expect(await manager.patch('/me', {})).toMatchObject({ timeZone: 'UTC' });
});

test.each(['Mars/Olympus', '', 'UTC\0'])(
  'refuses the zone %j',
  async timeZone => {
    await expect(manager.patch('/me', { timeZone })).rejects.toMatchObject({
      status: 400,
      body: { fieldErrors: { timeZone: 'This time zone is not known' } },
    });
  },
);

test('turning notifications off closes the socket as forbidden', async () => {
  const phone = await registerPushSocket(server.serverUrl, manager);

  await manager.patch('/me', { hasNotificationsEnabled: false });

  expect(await phone.closeCode).toBe(4403);
});

test('refuses to register a device while notifications are off', async () => {
  await manager.patch('/me', { hasNotificationsEnabled: false });
  const phone = await openPushSocket(server.serverUrl);

  phone.sendMessage({
    type: 'register',
    sessionToken: manager.token,
    pushToken: PUSH_TOKEN,
  });

  expect(await phone.closeCode).toBe(4403);
});

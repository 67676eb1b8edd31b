import { expect, test } from 'vitest';

import { createFakeServices, MemoryPersistence } from './createFakeServices';
import { nodeTransports } from './nodeTransports';

const alert = { id: 'tag-1', title: 'Pallet 7', body: '9.2', isAudible: true };

function createServices(persistence) {
  return createFakeServices({
    os: 'ios',
    serverUrl: '',
    getTags: () => [],
    transports: nodeTransports,
    persistence,
  });
}

test('keeps the keystore, storage and permissions across a restart', async () => {
  const persistence = new MemoryPersistence();
  const services = createServices(persistence);
  await services.keystore.write('token');
  await services.storage.setItem('queue', '[]');
  await services.permissions.request(['ios.permission.BLUETOOTH']);

  const restarted = createServices(persistence);

  expect(await restarted.keystore.read()).toBe('token');
  expect(await restarted.storage.getAllKeys()).toEqual(['queue']);
  expect(restarted.permissions.isGranted('bluetooth')).toBe(true);
});

test('rejects a read of a storage row over 2 MB', async () => {
  const { storage } = createServices();

  await storage.setItem('row', 'é'.repeat(1_100_000));

  await expect(storage.getItem('row')).rejects.toThrow('Row too big');
});

test('rejects a position request without the permission', async () => {
  const { location } = createServices();

  await expect(location.getCurrentPosition()).rejects.toThrow('not granted');
});

test('shows no notification before the permission is requested', async () => {
  const { notifications } = createServices();

  await notifications.display(alert);

  expect(notifications.displayed).toEqual([]);
});

test('replaces the notification with the same id in the tray', async () => {
  const { notifications } = createServices();
  await notifications.requestPermission();
  await notifications.display(alert);

  await notifications.display({ ...alert, body: '9.8' });

  expect(notifications.getTray().map(({ body }) => body)).toEqual(['9.8']);
});

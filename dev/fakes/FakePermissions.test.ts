import { expect, test } from 'vitest';

import { FakePermissions } from './FakePermissions';
import { MemoryPersistence } from './MemoryPersistence';

const IOS_BLUETOOTH = ['ios.permission.BLUETOOTH'];
const ANDROID_BLUETOOTH = [
  'android.permission.BLUETOOTH_SCAN',
  'android.permission.BLUETOOTH_CONNECT',
];

function createPermissions(os, androidApiLevel = null) {
  return new FakePermissions({ os, androidApiLevel }, new MemoryPersistence());
}

test('grants a permission only once it is requested', async () => {
  const permissions = createPermissions('ios');

  expect(await permissions.check(IOS_BLUETOOTH)).toEqual(['denied']);
  expect(await permissions.request(IOS_BLUETOOTH)).toEqual(['granted']);
});

test('does not prompt again after one refusal on iOS', async () => {
  const permissions = createPermissions('ios');
  permissions.setUserChoice('bluetooth', 'deny');
  await permissions.request(IOS_BLUETOOTH);

  permissions.setUserChoice('bluetooth', 'allow');

  expect(await permissions.request(IOS_BLUETOOTH)).toEqual(['blocked']);
});

test('reports blocked on Android from the second refused request, never from a check', async () => {
  const permissions = createPermissions('android', 35);
  permissions.setUserChoice('bluetooth', 'deny');

  const results = [
    await permissions.request(ANDROID_BLUETOOTH),
    await permissions.request(ANDROID_BLUETOOTH),
    await permissions.check(ANDROID_BLUETOOTH),
  ];

  expect(results).toEqual([
    ['denied', 'denied'],
    ['blocked', 'blocked'],
    ['denied', 'denied'],
  ]);
});

test('reports the Bluetooth permissions as unavailable on Android 11', async () => {
  const permissions = createPermissions('android', 30);

  const statuses = await permissions.request(ANDROID_BLUETOOTH);

  expect(statuses).toEqual(['unavailable', 'unavailable']);
});

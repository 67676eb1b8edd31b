import { expect, test, vi } from 'vitest';

import { grantBluetooth } from './grantBluetooth';

test('grants Bluetooth and asks the system for the other permissions', async () => {
  const request = vi.fn().mockResolvedValue(['blocked']);

  const statuses = await grantBluetooth({ request }).request([
    'ios.permission.BLUETOOTH',
    'ios.permission.LOCATION_WHEN_IN_USE',
  ]);

  expect(request).toHaveBeenCalledWith(['ios.permission.LOCATION_WHEN_IN_USE']);
  expect(statuses).toEqual(['granted', 'blocked']);
});

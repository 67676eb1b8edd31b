import { expect, test } from 'vitest';

import { SightingStore } from './SightingStore';

test.each([
  [[127], null],
  [[-60, 127, null], -60],
  [[-60, -70], -63],
])('smooths the RSSI samples %j to %s', (samples, expectedDbm) => {
  const store = new SightingStore();

  for (const rssi of samples) {
    store.recordAdvertisement(
      { deviceId: 'A1B2C3D4E5F6', hasViolation: false },
      { id: 'peripheral', rssi },
    );
  }

  expect(store.getSightings()).toMatchObject([{ rssiDbm: expectedDbm }]);
});

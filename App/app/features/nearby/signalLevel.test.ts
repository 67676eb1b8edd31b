import { expect, test } from 'vitest';

import { getSignalLevel } from './signalLevel';

test.each([
  [null, 0],
  [-95.1, 1],
  [-95, 2],
  [-85, 3],
  [-72, 4],
])('gives RSSI %s the level %d', (rssiDbm, expectedLevel) => {
  expect(getSignalLevel(rssiDbm)).toBe(expectedLevel);
});

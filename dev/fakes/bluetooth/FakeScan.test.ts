import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { CONFIG_UUID } from '@haulfinch/tag-client';

import { buildConfiguration } from '../../../test/support/builders';
import { createTestClient } from './createTestClient';
import { encodeJson } from './encoding';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Resolves with every error and device that the scan's listener received. */
async function recordScan(central, durationMs, allowDuplicates = true) {
  const results = [];
  await central.startDeviceScan(null, { allowDuplicates }, (error, device) =>
    results.push(error ?? device),
  );
  await vi.advanceTimersByTimeAsync(durationMs);
  await central.stopDeviceScan();
  return results;
}

function getHexData({ manufacturerData }) {
  return Buffer.from(manufacturerData ?? '', 'base64').toString('hex');
}

test.each([
  ['scanStartFailed', [{ errorCode: 600 }]],
  ['locationOff', [{ errorCode: 601 }]],
  ['unknownRssi', [{ rssi: 127 }, { rssi: expect.closeTo(-70, -1) }]],
  [
    'nullManufacturerData',
    [{ manufacturerData: null }, { manufacturerData: '//+hssPU5fYBVwI=' }],
  ],
])('applies the fault %s once', async (fault, expectedResults) => {
  const { central } = createTestClient('android');

  central.enableFault(fault, 1);

  expect(await recordScan(central, 3000)).toMatchObject(expectedResults);
});

test('reports stale flags for 30 s after a configuration write', async () => {
  const { central, tag } = createTestClient('android');
  central.enableFault('staleFlags');

  tag.writeCharacteristic(CONFIG_UUID, encodeJson(buildConfiguration()));
  const devices = await recordScan(central, 31_000);

  expect(devices.slice(-2).map(getHexData)).toEqual([
    'ffffa1b2c3d4e5f6015702',
    'ffffa1b2c3d4e5f6015700',
  ]);
});

test('reports foreign advertisements at the given rate', async () => {
  const { central } = createTestClient('android', { distanceM: 80 });

  central.setForeignAdvertisementRate(100);

  expect(await recordScan(central, 12_850)).toHaveLength(1285);
});

test('gives some foreign advertisements the company id and length of a tag', async () => {
  const { central } = createTestClient('android', { distanceM: 80 });
  central.setForeignAdvertisementRate(100);

  const devices = await recordScan(central, 2000);

  expect(devices.map(getHexData)).toContainEqual(
    expect.stringMatching(/^ffff.{18}$/),
  );
});

test('repeats a scan for the same seed', async () => {
  const firstDevices = await recordScan(
    createTestClient('android').central,
    20_000,
  );
  const secondDevices = await recordScan(
    createTestClient('android').central,
    20_000,
  );

  expect(secondDevices).toEqual(firstDevices);
});

test('leaks the first listener on a second start', async () => {
  const { central } = createTestClient('android');
  const firstListener = vi.fn();
  await central.startDeviceScan(null, null, firstListener);
  await recordScan(central, 0);

  await recordScan(central, 2000);

  expect(firstListener).toHaveBeenCalledOnce();
});

test('on Android, fails the sixth start within 30 s', async () => {
  const { central } = createTestClient('android');

  for (let index = 0; index < 5; index++) await recordScan(central, 5000);

  expect(await recordScan(central, 2000)).toMatchObject([{ errorCode: 600 }]);
});

test('on Android, silences a scan after 10 min', async () => {
  const { central } = createTestClient('android');

  expect(await recordScan(central, 20 * 60_000)).toHaveLength(466);
});

test('on iOS, fails a scan until the state is known', async () => {
  const { central } = createTestClient('ios');

  expect(await recordScan(central, 2000)).toMatchObject([{ errorCode: 103 }]);
});

test('on iOS, reports a tag once without allowDuplicates', async () => {
  const { central } = createTestClient('ios');
  central.setState('PoweredOn');

  expect(await recordScan(central, 5000, false)).toHaveLength(1);
});

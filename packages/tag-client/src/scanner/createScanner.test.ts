import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import {
  createTestClient,
  DEVICE_ID,
} from '../../../../dev/fakes/bluetooth/createTestClient';
import { runUntilSettled } from '../../../../dev/fakes/bluetooth/runUntilSettled';
import { buildConfiguration } from '../../../../test/support/builders';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe.each(['android', 'ios'])('on %s', os => {
  test('reports the first advertisement and each change of flags', async () => {
    const { client, tag } = createTestClient(os);
    const listener = vi.fn();
    client.scanner.onSighting(listener);

    client.scanner.start();
    await vi.advanceTimersByTimeAsync(5000);
    tag.update({ hasViolation: true });
    await vi.advanceTimersByTimeAsync(5000);

    expect(listener.mock.calls).toMatchObject([
      [{ deviceId: 'A1B2C3D4E5F6', hasViolation: false }],
      [{ deviceId: 'A1B2C3D4E5F6', hasViolation: true }],
    ]);
  });

  test('removes a sighting after 5 min without an advertisement', async () => {
    const { client, tag } = createTestClient(os);
    client.scanner.start();
    await vi.advanceTimersByTimeAsync(2000);

    tag.update({ distanceM: 80 });
    await vi.advanceTimersByTimeAsync(300_000);

    expect(client.scanner.getSightings()).toEqual([]);
  });

  test.each([
    [55_000, 1],
    [60_000, 2],
  ])(
    'after %d ms of silence, has reported a tag %d times',
    async (silenceMs, expectedCount) => {
      const { client, tag } = createTestClient(os);
      const listener = vi.fn();
      client.scanner.onSighting(listener);
      client.scanner.start();
      await vi.advanceTimersByTimeAsync(2000);

      tag.update({ distanceM: 80 });
      await vi.advanceTimersByTimeAsync(silenceMs);
      tag.update({ distanceM: 3 });
      await vi.advanceTimersByTimeAsync(5000);

      expect(listener).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test('keeps one sighting through null, valid and null manufacturer data', async () => {
    const { client, central } = createTestClient(os);
    central.enableFault('nullManufacturerData', 1);
    client.scanner.start();
    await vi.advanceTimersByTimeAsync(3000);

    central.enableFault('nullManufacturerData');
    await vi.advanceTimersByTimeAsync(3000);

    expect(client.scanner.getSightings()).toMatchObject([
      { deviceId: 'A1B2C3D4E5F6', model: 'T-100', batteryPct: 87 },
    ]);
  });

  test('ignores the old flags for 30 s after a configuration write', async () => {
    const { client, central, options } = createTestClient(os, {
      hasViolation: true,
    });
    central.enableFault('staleFlags');
    const listener = vi.fn();
    client.scanner.onSighting(listener);
    client.scanner.start();

    await runUntilSettled(
      client.configure(DEVICE_ID, buildConfiguration(), null, options),
    );
    await vi.advanceTimersByTimeAsync(40_000);

    expect(listener.mock.calls).toMatchObject([
      [{ hasViolation: true, isUnconfigured: true }],
      [{ hasViolation: false, isUnconfigured: false }],
    ]);
  });

  test('lists only the tag among 1,000 foreign advertisements a second', async () => {
    const { client, central } = createTestClient(os);
    central.setForeignAdvertisementRate(1000);

    client.scanner.start();
    await vi.advanceTimersByTimeAsync(5000);

    expect(client.scanner.getSightings()).toMatchObject([
      { deviceId: 'A1B2C3D4E5F6' },
    ]);
  });

  test('follows a change of the advertised battery level', async () => {
    const { client, tag } = createTestClient(os);
    client.scanner.start();
    await vi.advanceTimersByTimeAsync(2000);

    tag.update({ batteryPct: 0 });
    await vi.advanceTimersByTimeAsync(2000);

    expect(client.scanner.getSightings()).toMatchObject([{ batteryPct: 0 }]);
  });
});

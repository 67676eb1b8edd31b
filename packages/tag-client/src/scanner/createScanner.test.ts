import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { createTestClient } from '../../../../dev/fakes/bluetooth/createTestClient';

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

  test('still receives advertisements after 40 min', async () => {
    const { client } = createTestClient(os);

    client.scanner.start();
    await vi.advanceTimersByTimeAsync(40 * 60_000);

    expect(client.scanner.getSightings()).toHaveLength(1);
  });

  test('resumes when Bluetooth is powered on again', async () => {
    const { client, central } = createTestClient(os);
    client.scanner.start();
    await vi.advanceTimersByTimeAsync(500);

    central.setState('PoweredOff');
    central.setState('PoweredOn');
    await vi.advanceTimersByTimeAsync(2000);

    expect(client.scanner.getSightings()).toHaveLength(1);
  });

  test('retries a failed start', async () => {
    const { client, central } = createTestClient(os);
    vi.spyOn(central, 'startDeviceScan').mockImplementationOnce(
      async (_uuids, _options, listener) =>
        listener(new Error('scan failed'), null),
    );

    client.scanner.start();
    await vi.advanceTimersByTimeAsync(7000);

    expect(client.scanner.getSightings()).toHaveLength(1);
  });

  test('holds no timer after two starts and one stop', async () => {
    const { client } = createTestClient(os);
    client.scanner.start();
    client.scanner.start();
    await vi.advanceTimersByTimeAsync(2000);

    client.scanner.stop();

    expect(vi.getTimerCount()).toBe(0);
  });
});

test('starts at most 5 scans in 30 s on Android', async () => {
  const { client, central } = createTestClient('android');
  const startDeviceScan = vi.spyOn(central, 'startDeviceScan');

  for (let index = 0; index < 10; index++) {
    client.scanner.stop();
    client.scanner.start();
    await vi.advanceTimersByTimeAsync(3000);
  }

  expect(startDeviceScan).toHaveBeenCalledTimes(5);
});

import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { createTestClient } from '../../../../dev/fakes/bluetooth/createTestClient';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function getSightingAgeMs({ scanner }) {
  return Date.now() - scanner.getSightings()[0].seenAtMs;
}

async function restartScanner({ scanner }, restartCount, intervalMs) {
  for (let index = 0; index < restartCount; index++) {
    scanner.stop();
    scanner.start();
    await vi.advanceTimersByTimeAsync(intervalMs);
  }
}

describe.each(['android', 'ios'])('on %s', os => {
  test('still receives advertisements after 40 min', async () => {
    const { client } = createTestClient(os);

    client.scanner.start();
    await vi.advanceTimersByTimeAsync(40 * 60_000);

    expect(getSightingAgeMs(client)).toBeLessThan(2000);
  });

  test.each([100, 2000])(
    'is current again within 10 s of ten restarts, %d ms apart',
    async intervalMs => {
      const { client } = createTestClient(os);

      await restartScanner(client, 10, intervalMs);
      await vi.advanceTimersByTimeAsync(10_000 - intervalMs);

      expect(getSightingAgeMs(client)).toBeLessThan(2000);
    },
  );

  test('resumes when Bluetooth is powered on again', async () => {
    const { client, central } = createTestClient(os);
    client.scanner.start();
    await vi.advanceTimersByTimeAsync(500);

    central.setState('PoweredOff');
    central.setState('PoweredOn');
    await vi.advanceTimersByTimeAsync(2000);

    expect(client.scanner.getSightings()).toHaveLength(1);
  });

  test.each(['scanStartFailed', 'locationOff'])(
    'retries a start that failed with %s',
    async fault => {
      const { client, central } = createTestClient(os);
      central.enableFault(fault);
      client.scanner.start();
      await vi.advanceTimersByTimeAsync(60_000);

      central.disableFault(fault);
      await vi.advanceTimersByTimeAsync(10_000);

      expect(client.scanner.getSightings()).toHaveLength(1);
    },
  );

  test('restarts after the clock was set back', async () => {
    const { client } = createTestClient(os);
    await restartScanner(client, 2, 100);

    vi.setSystemTime(Date.now() - 3_600_000);
    await restartScanner(client, 1, 2000);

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

test.each([100, 1000, 3000])(
  'starts at most 5 scans in 30 s on Android, when restarted every %d ms',
  async intervalMs => {
    const { client, central } = createTestClient('android');
    const startDeviceScan = vi.spyOn(central, 'startDeviceScan');

    await restartScanner(client, 30_000 / intervalMs, intervalMs);

    expect(startDeviceScan).toHaveBeenCalledTimes(5);
  },
);

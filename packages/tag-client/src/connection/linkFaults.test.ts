import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { fakeBase64 } from '../../../../dev/fakes/bluetooth';
import {
  buildEvents,
  createTestClient,
  DEVICE_ID,
} from '../../../../dev/fakes/bluetooth/createTestClient';
import { replaceNextStream } from '../../../../dev/fakes/bluetooth/replaceNextStream';
import { runUntilSettled } from '../../../../dev/fakes/bluetooth/runUntilSettled';

const FIVE_SENSOR_CONFIGURATION = {
  thresholds: {
    tempC: { enabled: true, min: -25, max: 2.5 },
    humidityPct: { enabled: true, min: 20, max: 80 },
    shockG: { enabled: true, min: 0.5, max: 4 },
    tiltDeg: { enabled: true, min: 5, max: 45 },
    lightLux: { enabled: true, min: 0, max: 100_000 },
  },
  loggingIntervalS: 300,
};

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe.each(['android', 'ios'])('on %s', os => {
  function createLinkScenario(eventCount) {
    const events = buildEvents(eventCount);
    const context = createTestClient(os, { events });
    const { client, sink, options } = context;
    return {
      ...context,
      events,
      runReadOut: () =>
        runUntilSettled(client.readOut(DEVICE_ID, sink, options)),
      runConfigure: () =>
        runUntilSettled(
          client.configure(DEVICE_ID, FIVE_SENSOR_CONFIGURATION, sink, options),
        ),
    };
  }

  test('stores 160 events that are notified before the subscribe call returns', async () => {
    const { central, tag, sink, runReadOut } = createLinkScenario(160);
    vi.spyOn(central, 'monitorCharacteristicForDevice').mockImplementation(
      (_peripheralId, _serviceUuid, uuid, listener) => {
        for (const bytes of tag.getNotifications(uuid, 182)) {
          listener(null, { value: fakeBase64.encode(bytes) });
        }
        return { remove() {} };
      },
    );

    await runReadOut();

    expect(sink.getSeqs()).toHaveLength(160);
  });

  test('stores an event that lost bytes with the next read-out', async () => {
    const { tag, sink, events, runReadOut } = createLinkScenario(3);
    replaceNextStream(tag, [
      events[0],
      '{"seq":2,"se',
      events[2],
      { end: true },
    ]);
    await expect(runReadOut()).rejects.toMatchObject({ code: 'invalidData' });

    await runReadOut();

    expect(sink.getSeqs()).toEqual([1, 3, 2]);
    expect(sink.completionCount).toBe(1);
  });

  test('reads out and configures five sensors when the MTU request is refused', async () => {
    const { central, tag, sink, runConfigure } = createLinkScenario(3);
    central.enableFault('mtuRefused');

    await runConfigure();

    expect(sink.getSeqs()).toEqual([1, 2, 3]);
    expect(tag.state.configuration).toEqual(FIVE_SENSOR_CONFIGURATION);
  });

  test('reports tagLost and writes nothing when the connect call never settles', async () => {
    const { central, tag, runConfigure } = createLinkScenario(0);
    central.enableFault('connectNeverSettles');

    await expect(runConfigure()).rejects.toMatchObject({ code: 'tagLost' });

    expect(tag.state.configuration).toBeNull();
    expect(central.connectionCount).toBe(0);
  });

  test('disconnects and retries when the stream stalls after 200 events', async () => {
    const { central, tag, sink, events, runReadOut } = createLinkScenario(300);
    replaceNextStream(tag, events.slice(0, 200));
    const cancelConnection = vi.spyOn(central, 'cancelDeviceConnection');

    await runReadOut();

    expect(cancelConnection).toHaveResolvedTimes(2);
    expect(sink.batches.map(batch => batch.events.length)).toEqual([200, 100]);
  });

  test('stores exactly 10,653 events after the link dropped at 3,000', async () => {
    const { central, tag, sink, events, runReadOut } =
      createLinkScenario(10_653);
    function* streamUntilOutOfRange() {
      yield* events.slice(0, 3000);
      tag.update({ distanceM: 80 });
      central.dropConnections();
    }
    replaceNextStream(tag, streamUntilOutOfRange());
    await expect(runReadOut()).rejects.toMatchObject({ code: 'tagLost' });
    expect(sink.getSeqs()).toHaveLength(3000);
    tag.update({ distanceM: 3 });

    await runReadOut();

    expect(sink.getSeqs()).toHaveLength(10_653);
    expect(sink.getStoredLog().storedSeqRanges).toEqual([[1, 10_653]]);
  });

  test('succeeds without a retry when the tag disconnects right after the end marker', async () => {
    const { central, tag, sink, events, runReadOut } = createLinkScenario(3);
    function* streamAndDisconnect() {
      yield* [...events, { end: true }];
      central.dropConnections();
    }
    replaceNextStream(tag, streamAndDisconnect());

    await runReadOut();

    expect(sink.snapshots).toHaveLength(1);
    expect(sink.getSeqs()).toEqual([1, 2, 3]);
  });
});

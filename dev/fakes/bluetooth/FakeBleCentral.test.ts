import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { EVENTS_UUID, SERVICE_UUID } from '@haulfinch/tag-client';

import { buildEvents, createTestClient } from './createTestClient';
import { getPeripheralId } from './linkModel';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createCentral(os, tagState) {
  const { central, tag } = createTestClient(os, tagState);
  central.setState('PoweredOn');
  return { central, id: getPeripheralId(tag, { os }) };
}

test.each([
  ['android', 23, 0, 120],
  ['android', 517, 1, 360],
  ['ios', 517, 1, 150],
])(
  'on %s with MTU %d and priority %d, sends %d notifications in 900 simulated ms',
  async (os, mtu, priority, expectedCount) => {
    const { central, id } = createCentral(os, { events: buildEvents(1000) });
    const listener = vi.fn();
    void central
      .connectToDevice(id)
      .then(() => central.requestMTUForDevice(id, mtu))
      .then(() => central.requestConnectionPriorityForDevice(id, priority))
      .then(() => central.discoverAllServicesAndCharacteristicsForDevice(id));
    await vi.runAllTimersAsync();
    central.monitorCharacteristicForDevice(
      id,
      SERVICE_UUID,
      EVENTS_UUID,
      listener,
    );
    await vi.advanceTimersToNextTimerAsync();

    await vi.advanceTimersByTimeAsync(900);

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  },
);

test.each([
  ['android', 2],
  ['ios', 3],
])(
  'on %s, reports a connect timeout with error code %d',
  async (os, errorCode) => {
    const { central, id } = createCentral(os, { distanceM: 80 });

    const result = central
      .connectToDevice(id, { timeout: 10_000 })
      .catch(error => error);
    await vi.advanceTimersByTimeAsync(10_000);

    expect(await result).toMatchObject({ errorCode });
  },
);

test.each([
  ['android', 205],
  ['ios', 2],
])(
  'on %s, rejects a disconnect without a link with error code %d',
  async (os, errorCode) => {
    const { central, id } = createCentral(os);

    await expect(central.cancelDeviceConnection(id)).rejects.toMatchObject({
      errorCode,
    });
  },
);

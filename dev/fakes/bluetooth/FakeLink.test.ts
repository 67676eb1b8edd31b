import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { EVENTS_UUID, SERVICE_UUID } from '@haulfinch/tag-client';

import { buildEvents, createTestClient } from './createTestClient';
import { getPeripheralId } from './linkModel';
import { runUntilSettled } from './runUntilSettled';

const PERIPHERAL_ID = 'F6:E5:D4:C3:B2:A1';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function connectCentral(eventCount = 0) {
  const { central } = createTestClient('android', {
    events: buildEvents(eventCount),
  });
  await runUntilSettled(central.connectToDevice(PERIPHERAL_ID));
  await runUntilSettled(central.requestMTUForDevice(PERIPHERAL_ID, 517));
  await runUntilSettled(
    central.discoverAllServicesAndCharacteristicsForDevice(PERIPHERAL_ID),
  );
  return central;
}

/** Resolves with every error and message that the monitor's listener received. */
async function recordNotifications(central) {
  const results = [];
  central.monitorCharacteristicForDevice(
    PERIPHERAL_ID,
    SERVICE_UUID,
    EVENTS_UUID,
    (error, characteristic) =>
      results.push(error ?? JSON.parse(atob(characteristic.value))),
  );
  await vi.runAllTimersAsync();
  return results;
}

test('reports GATT 133 as error 201', async () => {
  const { central } = createTestClient('android');
  central.enableFault('gattError133');

  const result = runUntilSettled(central.connectToDevice(PERIPHERAL_ID));

  await expect(result).rejects.toMatchObject({
    errorCode: 201,
    androidErrorCode: 133,
  });
});

test('reports a disconnect with a null error after a failed connect', async () => {
  const { central } = createTestClient('android');
  central.enableFault('gattError133');
  const listener = vi.fn();
  central.onDeviceDisconnected(PERIPHERAL_ID, listener);

  await runUntilSettled(
    Promise.allSettled([central.connectToDevice(PERIPHERAL_ID)]),
  );

  expect(listener.mock.calls).toEqual([[null]]);
});

test('leaves a connect call pending past its timeout', async () => {
  const { central } = createTestClient('android');
  central.enableFault('connectNeverSettles');
  const onSettled = vi.fn();

  central
    .connectToDevice(PERIPHERAL_ID, { timeout: 10_000 })
    .then(onSettled, onSettled);
  await vi.advanceTimersByTimeAsync(60_000);

  expect(onSettled).not.toHaveBeenCalled();
});

test('refuses an MTU request with error 206', async () => {
  const central = await connectCentral();
  central.enableFault('mtuRefused');

  const result = runUntilSettled(
    central.requestMTUForDevice(PERIPHERAL_ID, 517),
  );

  await expect(result).rejects.toMatchObject({ errorCode: 206 });
});

test('fails to enable notifications with error 403', async () => {
  const central = await connectCentral();

  central.enableFault('notifyError403');

  expect(await recordNotifications(central)).toMatchObject([
    { errorCode: 403 },
  ]);
});

test('discards the last 6 notifications before a disconnect', async () => {
  const central = await connectCentral(7);

  central.enableFault('notificationsDiscarded');

  expect(await recordNotifications(central)).toMatchObject([
    { seq: 1 },
    { seq: 2 },
    { errorCode: 201 },
  ]);
});

test('on iOS, reports MTU 23 until discovery', async () => {
  const { central, tag } = createTestClient('ios');
  const id = getPeripheralId(tag, { os: 'ios' });
  central.setState('PoweredOn');

  const devices = [
    await runUntilSettled(central.connectToDevice(id)),
    await runUntilSettled(
      central.discoverAllServicesAndCharacteristicsForDevice(id),
    ),
  ];

  expect(devices).toMatchObject([{ mtu: 23 }, { mtu: 185 }]);
});

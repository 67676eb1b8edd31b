import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import {
  buildEvents,
  createTestClient,
  DEVICE_ID,
} from '../../../../dev/fakes/bluetooth/createTestClient';
import { runUntilSettled } from '../../../../dev/fakes/bluetooth/runUntilSettled';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe.each(['android', 'ios'])('on %s', os => {
  test('leaves no connection or timer behind', async () => {
    const { client, central, sink, options } = createTestClient(os);

    await runUntilSettled(client.readOut(DEVICE_ID, sink, options));

    expect(central.connectionCount).toBe(0);
    expect(vi.getTimerCount()).toBe(0);
  });

  test('reports a connect timeout as tagLost', async () => {
    const { client, tag, sink, options } = createTestClient(os);
    client.scanner.start();
    await vi.advanceTimersByTimeAsync(2000);
    tag.update({ distanceM: 80 });

    const result = runUntilSettled(client.readOut(DEVICE_ID, sink, options));

    await expect(result).rejects.toMatchObject({ code: 'tagLost' });
  });

  test('makes 3 attempts when the connect call never settles', async () => {
    const { client, central, sink, options } = createTestClient(os);
    const connectToDevice = vi
      .spyOn(central, 'connectToDevice')
      .mockReturnValue(new Promise(() => {}));

    const result = runUntilSettled(client.readOut(DEVICE_ID, sink, options));

    await expect(result).rejects.toMatchObject({ code: 'tagLost' });
    expect(connectToDevice).toHaveBeenCalledTimes(3);
  });

  test.each([
    ['PoweredOff', 'bluetoothOff'],
    ['Unauthorized', 'bluetoothDenied'],
  ])('maps a change to %s during a transfer to %s', async (state, code) => {
    const { client, central, sink, options } = createTestClient(os, {
      events: buildEvents(2000),
    });
    setTimeout(() => central.setState(state), 3000);

    const result = runUntilSettled(client.readOut(DEVICE_ID, sink, options));

    await expect(result).rejects.toMatchObject({ code });
  });

  test('runs simultaneous operations one after the other', async () => {
    const { client, sink, options } = createTestClient(os, {
      events: buildEvents(2),
    });

    await runUntilSettled(
      Promise.all([
        client.readOut(DEVICE_ID, sink, options),
        client.readOut(DEVICE_ID, sink, options),
      ]),
    );

    expect(sink.getSeqs()).toEqual([1, 2]);
    expect(sink.completionCount).toBe(2);
  });

  test('cancels a queued operation at once, without blocking the next', async () => {
    const { client, sink, options } = createTestClient(os);
    const controller = new AbortController();
    const first = client.readOut(DEVICE_ID, sink, options);
    const second = client.readOut(DEVICE_ID, sink, {
      ...options,
      signal: controller.signal,
    });
    const third = client.readOut(DEVICE_ID, sink, options);

    controller.abort();

    await expect(second).rejects.toMatchObject({ code: 'cancelled' });
    await runUntilSettled(Promise.all([first, third]));
    expect(sink.completionCount).toBe(2);
  });
});

describe('when Android refuses the MTU request', () => {
  function createRefusingClient(framing) {
    const context = createTestClient('android', {
      events: buildEvents(3),
      framing,
    });
    vi.spyOn(context.central, 'requestMTUForDevice').mockRejectedValue(
      new Error('MTU change failed'),
    );
    return context;
  }

  test('reads events that are split', async () => {
    const { client, sink, options } = createRefusingClient('split');

    await runUntilSettled(client.readOut(DEVICE_ID, sink, options));

    expect(sink.getSeqs()).toEqual([1, 2, 3]);
  });

  test('does not report truncated events as an empty log', async () => {
    const { client, sink, options } = createRefusingClient('truncated');

    const result = runUntilSettled(client.readOut(DEVICE_ID, sink, options));

    await expect(result).rejects.toMatchObject({ code: 'invalidData' });
  });
});

test.each([
  'gattError133',
  'connectNeverSettles',
  'mtuRefused',
  'notifyError403',
  'notificationsDiscarded',
])('completes a read-out after one %s', async fault => {
  const { client, central, sink, options } = createTestClient('android', {
    events: buildEvents(8),
  });
  central.enableFault(fault, 1);

  await runUntilSettled(client.readOut(DEVICE_ID, sink, options));

  expect(sink.getSeqs()).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
});

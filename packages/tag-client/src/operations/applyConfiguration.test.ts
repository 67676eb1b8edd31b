import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { tagConfigurationSchema } from '@haulfinch/data';

import {
  buildEvents,
  createTestClient,
  DEVICE_ID,
} from '../../../../dev/fakes/bluetooth/createTestClient';
import { runUntilSettled } from '../../../../dev/fakes/bluetooth/runUntilSettled';

const CONFIGURATION = tagConfigurationSchema.parse({
  thresholds: { tempC: { enabled: true, min: 2, max: 8.1 } },
  loggingIntervalS: 300,
});

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function runConfigure({ client, sink, options }) {
  return runUntilSettled(
    client.configure(DEVICE_ID, CONFIGURATION, sink, options),
  );
}

describe.each(['android', 'ios'])('on %s', os => {
  test('confirms a configuration that the tag stores as 32-bit floats', async () => {
    const context = createTestClient(os);

    const info = await runConfigure({ ...context, sink: null });

    expect(info.firmware).toBe('2.4.1');
    expect(context.tag.state.configuration.thresholds.tempC.max).toBe(
      8.100000381469727,
    );
  });

  test('reads out before it writes, on one connection', async () => {
    const context = createTestClient(os, { events: buildEvents(2) });

    await runConfigure(context);

    expect(context.sink.getSeqs()).toEqual([1, 2]);
    expect(context.progressReports.map(({ step }) => step)).toEqual([
      'connecting',
      'reading',
      'writing',
      'confirming',
    ]);
  });

  test('writes nothing after an incomplete read-out', async () => {
    const context = createTestClient(os);
    vi.spyOn(context.tag, 'getNotifications').mockReturnValue(
      [Buffer.from('{"seq":1,{"end":true}')].values(),
    );

    await expect(runConfigure(context)).rejects.toMatchObject({
      code: 'invalidData',
    });

    expect(context.tag.state.configuration).toBeNull();
  });

  test('reconnects and reads back when the link drops after the write', async () => {
    const context = createTestClient(os);
    const handleWrite = vi.fn(() => context.central.dropConnections());
    context.tag.onWrite(handleWrite);

    await runConfigure(context);

    expect(handleWrite).toHaveBeenCalledOnce();
  });

  test('repeats a write that did not reach the tag', async () => {
    const context = createTestClient(os);
    vi.spyOn(
      context.central,
      'writeCharacteristicWithResponseForDevice',
    ).mockRejectedValueOnce(new Error('GATT 133'));

    await runConfigure(context);

    expect(context.tag.state.configuration.loggingIntervalS).toBe(300);
  });

  test('reports a mismatch when the tag ignores the write', async () => {
    const context = createTestClient(os);
    context.tag.onWrite(() => context.tag.update({ configuration: null }));

    await expect(runConfigure(context)).rejects.toMatchObject({
      code: 'configurationMismatch',
    });
  });

  test('writes nothing when cancelled at the end of the read-out', async () => {
    const context = createTestClient(os);
    context.sink.saveCompletion = async () => context.controller.abort();

    await expect(runConfigure(context)).rejects.toMatchObject({
      code: 'cancelled',
    });

    expect(context.tag.state.configuration).toBeNull();
  });

  test('completes when cancelled after the write has started', async () => {
    const context = createTestClient(os);
    context.tag.onWrite(() => context.controller.abort());

    await expect(runConfigure(context)).resolves.toMatchObject({
      model: 'T-100',
    });
  });

  test.each([
    [29_000, false],
    [32_000, true],
  ])(
    'reports flags that are still advertised after %d ms as %s',
    async (elapsedMs, expected) => {
      const context = createTestClient(os, { hasViolation: true });
      context.client.scanner.start();
      await runConfigure(context);

      context.tag.update({ hasViolation: true, configuration: null });
      await vi.advanceTimersByTimeAsync(elapsedMs);

      expect(context.client.scanner.getSightings()).toMatchObject([
        { hasViolation: expected, isUnconfigured: expected },
      ]);
    },
  );

  test('reports a new violation right after the write', async () => {
    const context = createTestClient(os);
    context.client.scanner.start();
    await runConfigure(context);

    context.tag.logEvent({ sensor: 'tempC', value: 9.2 });
    await vi.advanceTimersByTimeAsync(2000);

    expect(context.client.scanner.getSightings()).toMatchObject([
      { hasViolation: true },
    ]);
  });
});

test('rejects an invalid configuration before it connects', async () => {
  const { client, options, progressReports } = createTestClient('android');
  const configuration = { ...CONFIGURATION, loggingIntervalS: 5 };

  const result = client.configure(DEVICE_ID, configuration, null, options);

  await expect(result).rejects.toMatchObject({ code: 'invalidData' });
  expect(progressReports).toEqual([]);
});

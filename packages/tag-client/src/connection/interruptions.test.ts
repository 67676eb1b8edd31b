import { getEventListeners } from 'node:events';

import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { tagConfigurationSchema } from '@haulfinch/data';

import {
  buildEvents,
  createTestClient,
  DEVICE_ID,
} from '../../../../dev/fakes/bluetooth/createTestClient';
import { runUntilSettled } from '../../../../dev/fakes/bluetooth/runUntilSettled';

const EVENT_COUNT = 40;
const CONFIGURATION = tagConfigurationSchema.parse({
  thresholds: { tempC: { enabled: true, min: 2, max: 8 } },
  loggingIntervalS: 300,
});

const OPERATIONS = {
  readOut: {
    steps: ['connecting', 'reading'],
    start: ({ client, sink }, options) =>
      client.readOut(DEVICE_ID, sink, options),
  },
  configure: {
    steps: ['connecting', 'reading', 'writing', 'confirming'],
    start: ({ client, sink }, options) =>
      client.configure(DEVICE_ID, CONFIGURATION, sink, options),
  },
  calibrate: {
    steps: ['connecting', 'sampling', 'writing'],
    start: ({ client }, options) => client.calibrate(DEVICE_ID, options),
  },
};

/** Upper bounds on the link model, so that any moment of a step can be drawn. */
const STEP_DURATIONS_MS = {
  connecting: 2200,
  reading: 320,
  sampling: 5000,
  writing: 65,
  confirming: 65,
};

const INTERRUPTIONS = {
  disconnect: ({ central }) => central.dropConnections(),
  tagLost: ({ central, tag }) => {
    tag.update({ distanceM: 80 });
    central.dropConnections();
  },
  cancelled: ({ controller }) => controller.abort(),
  bluetoothOff: ({ central }) => central.setState('PoweredOff'),
};

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Collects the `seq` of each event that reaches the phone before an abort. */
function recordReceivedSeqs({ central, controller }) {
  const receivedSeqs = new Set();
  const monitor = central.monitorCharacteristicForDevice.bind(central);
  central.monitorCharacteristicForDevice = (id, serviceUuid, uuid, listener) =>
    monitor(id, serviceUuid, uuid, (error, characteristic) => {
      const seq = characteristic && JSON.parse(atob(characteristic.value)).seq;
      if (seq && !controller.signal.aborted) receivedSeqs.add(seq);
      listener(error, characteristic);
    });
  return receivedSeqs;
}

async function runInterruptedOperation(
  os,
  operation,
  { interruption, step, delayMs },
) {
  vi.setSystemTime('2027-01-07T12:00:00Z');
  const context = createTestClient(os, { events: buildEvents(EVENT_COUNT) });
  const receivedSeqs = recordReceivedSeqs(context);
  const reportedSteps = new Set();
  let timer;
  function onProgress(progress) {
    reportedSteps.add(progress.step);
    if (progress.step !== step) return;
    timer ??= setTimeout(() => INTERRUPTIONS[interruption](context), delayMs);
  }
  // Skips the start-up of iOS, whose timer belongs to the fake.
  context.central.setState('PoweredOn');

  const result = operation.start(context, { ...context.options, onProgress });
  const [{ value, reason }] = await runUntilSettled(
    Promise.allSettled([result]),
  );
  clearTimeout(timer);
  return {
    ...context,
    interruption,
    receivedSeqs,
    reportedSteps,
    value,
    error: reason,
  };
}

describe.each(['android', 'ios'])('interrupted at any moment on %s', os => {
  function assertProperty(operationName, checkOutcome) {
    const operation = OPERATIONS[operationName];
    const scenarios = fc.constantFrom(...operation.steps).chain(step =>
      fc.record({
        interruption: fc.constantFrom(...Object.keys(INTERRUPTIONS)),
        step: fc.constant(step),
        delayMs: fc.nat(STEP_DURATIONS_MS[step]),
      }),
    );
    const property = fc.asyncProperty(scenarios, async scenario =>
      checkOutcome(await runInterruptedOperation(os, operation, scenario)),
    );
    return fc.assert(property, { seed: 1, numRuns: 200, unbiased: true });
  }

  test.each(Object.keys(OPERATIONS))(
    '%s leaves no connection, listener or timer',
    name =>
      assertProperty(name, ({ central, controller }) => {
        expect(central.connectionCount).toBe(0);
        expect(central.listenerCount).toBe(0);
        expect(getEventListeners(controller.signal, 'abort')).toEqual([]);
        expect(vi.getTimerCount()).toBe(0);
      }),
  );

  test.each(Object.keys(OPERATIONS))(
    '%s recovers from a disconnect, and otherwise fails only with the cause',
    name =>
      assertProperty(name, ({ interruption, error }) => {
        if (interruption === 'disconnect') expect(error).toBeUndefined();
        if (error) expect(error.code).toBe(interruption);
      }),
  );

  test.each(['readOut', 'configure'])(
    '%s saves each received event once',
    name =>
      assertProperty(name, ({ sink, receivedSeqs }) => {
        expect(sink.getSeqs()).toEqual([...receivedSeqs]);
      }),
  );

  test('readOut completes only with the whole log', () =>
    assertProperty('readOut', ({ sink, error }) => {
      expect(sink.completionCount).toBe(error ? 0 : 1);
      if (!error) expect(sink.getSeqs()).toHaveLength(EVENT_COUNT);
    }));

  test('configure writes only after a complete read-out', () =>
    assertProperty('configure', ({ tag, sink }) => {
      if (tag.state.configuration) expect(sink.completionCount).toBe(1);
    }));

  test('configure succeeds only when the tag holds the configuration', () =>
    assertProperty('configure', ({ tag, error }) => {
      if (!error) expect(tag.state.configuration).toEqual(CONFIGURATION);
    }));

  test('calibrate succeeds only when the tag holds the offset', () =>
    assertProperty('calibrate', ({ tag, value, error }) => {
      if (!error) expect(tag.state.calibration).toEqual(value);
    }));

  test.each(['configure', 'calibrate'])(
    '%s leaves the tag unchanged when it is cancelled or fails before writing',
    name =>
      assertProperty(name, ({ tag, error, reportedSteps }) => {
        if (error?.code !== 'cancelled' && reportedSteps.has('writing')) return;
        expect(tag.state).toMatchObject({
          configuration: null,
          calibration: null,
        });
      }),
  );
});

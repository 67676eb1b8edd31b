import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import {
  createTestClient,
  DEVICE_ID,
  silentLogger,
} from '../../../../dev/fakes/bluetooth/createTestClient';
import { runUntilSettled } from '../../../../dev/fakes/bluetooth/runUntilSettled';

const UPRIGHT_GRAVITY = { x: -1, y: 0, z: 0 };
const UPRIGHT_OFFSET = {
  x: expect.closeTo(-1),
  y: expect.closeTo(0),
  z: expect.closeTo(0),
};

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function runCalibrate({ client, options }) {
  return runUntilSettled(client.calibrate(DEVICE_ID, options));
}

function getSamplingReports({ progressReports }) {
  return progressReports.filter(({ step }) => step === 'sampling');
}

describe.each(['android', 'ios'])('on %s', os => {
  test('writes the mounting orientation, and resolves to it', async () => {
    const context = createTestClient(os, { gravity: UPRIGHT_GRAVITY });

    const offset = await runCalibrate(context);

    expect(offset).toEqual(UPRIGHT_OFFSET);
    expect(context.tag.state.calibration).toEqual(offset);
  });

  test.each([
    ['movementDetected', { isShaking: true }],
    ['implausibleSample', { gravity: { x: 0, y: 0, z: 0 } }],
    ['calibrationUnsupported', { isCalibrationNotifiable: false }],
  ])('writes nothing after %s', async (code, tagState) => {
    const context = createTestClient(os, tagState);

    await expect(runCalibrate(context)).rejects.toMatchObject({ code });

    expect(context.tag.state.calibration).toBeNull();
  });

  test('reports tooFewSamples when the tag notifies none', async () => {
    const context = createTestClient(os);
    vi.spyOn(context.tag, 'getSampleNotifications').mockReturnValue([]);

    await expect(runCalibrate(context)).rejects.toMatchObject({
      code: 'tooFewSamples',
    });
  });

  test('counts down from 5 s', async () => {
    const context = createTestClient(os);

    await runCalibrate(context);

    const remainingSeconds = getSamplingReports(context).map(report =>
      Math.ceil(report.remainingMs / 1000),
    );
    expect([...new Set(remainingSeconds)]).toEqual([5, 4, 3, 2, 1]);
  });

  test('reports stillness again after the shaking stops', async () => {
    const context = createTestClient(os, { isShaking: true });
    setTimeout(() => context.tag.update({ isShaking: false }), 3500);

    await expect(runCalibrate(context)).rejects.toThrow('movementDetected');

    const stillness = getSamplingReports(context).map(({ isStill }) => isStill);
    expect(stillness).toContain(false);
    expect(stillness.at(-1)).toBe(true);
  });

  test('discards the samples from before a disconnect', async () => {
    const context = createTestClient(os);
    setTimeout(() => {
      context.central.dropConnections();
      context.tag.update({ gravity: UPRIGHT_GRAVITY });
    }, 4000);

    await expect(runCalibrate(context)).resolves.toEqual(UPRIGHT_OFFSET);
  });

  test('repeats a write that was not acknowledged', async () => {
    const context = createTestClient(os, { gravity: UPRIGHT_GRAVITY });
    vi.spyOn(
      context.central,
      'writeCharacteristicWithResponseForDevice',
    ).mockRejectedValueOnce(new Error('GATT 133'));

    await runCalibrate(context);

    expect(context.tag.state.calibration).toEqual(UPRIGHT_OFFSET);
  });
});

test('reads samples that are split because the MTU request is refused', async () => {
  const context = createTestClient('android', { gravity: UPRIGHT_GRAVITY });
  context.central.enableFault('mtuRefused');

  await expect(runCalibrate(context)).resolves.toEqual(UPRIGHT_OFFSET);
});

test('logs each step', async () => {
  const logInfo = vi.spyOn(silentLogger, 'info');

  await runCalibrate(createTestClient('android'));

  expect(logInfo.mock.calls.flat()).toEqual([
    'calibrate A1B2C3D4E5F6: started',
    'calibrate A1B2C3D4E5F6: connecting',
    'calibrate A1B2C3D4E5F6: sampling',
    'calibrate A1B2C3D4E5F6: writing',
    'calibrate A1B2C3D4E5F6: completed',
  ]);
});

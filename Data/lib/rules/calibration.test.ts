import { expect, test } from 'vitest';

import { evaluateCalibration } from './calibration';

/** Samples that alternate around (0, 0, `meanZ`) by the deviation of each axis. */
function buildSamples({
  count = 50,
  meanZ = 1,
  deviationX = 0,
  deviationY = 0,
}) {
  return Array.from({ length: count }, (_, index) => {
    const sign = index % 2 === 0 ? 1 : -1;
    return { x: sign * deviationX, y: sign * deviationY, z: meanZ };
  });
}

test('returns the mean of 40 samples at rest', () => {
  const samples = buildSamples({ count: 40, meanZ: -1, deviationX: 0.049 });

  expect(evaluateCalibration(samples)).toEqual({
    offset: { x: 0, y: 0, z: -1 },
  });
});

test.each([
  ['tooFewSamples', { count: 0 }],
  ['tooFewSamples', { count: 39 }],
  ['movementDetected', { deviationX: 0.051 }],
  ['movementDetected', { deviationX: 0.04, deviationY: 0.04 }],
  ['implausibleSample', { meanZ: 0.79 }],
  ['implausibleSample', { meanZ: 1.21 }],
])('reports %s for samples with %j', (failure, parameters) => {
  expect(evaluateCalibration(buildSamples(parameters))).toEqual({ failure });
});

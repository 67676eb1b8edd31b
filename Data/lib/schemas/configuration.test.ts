import { describe, expect, it } from 'vitest';

import { loggingIntervalSchema, thresholdsSchema } from './configuration';

function parseThreshold(sensor, values) {
  return thresholdsSchema.safeParse({ [sensor]: { enabled: true, ...values } });
}

describe('thresholdsSchema', () => {
  describe.each([
    ['tempC', -40, 85],
    ['humidityPct', 0, 100],
    ['shockG', 0.5, 16],
    ['tiltDeg', 5, 180],
    ['lightLux', 0, 100_000],
  ])('for %s', (sensor, min, max) => {
    it(`accepts ${min}…${max}`, () => {
      expect(parseThreshold(sensor, { min, max }).success).toBe(true);
    });

    it(`rejects a threshold below ${min}`, () => {
      expect(parseThreshold(sensor, { min: min - 0.01 }).success).toBe(false);
    });

    it(`rejects a threshold above ${max}`, () => {
      expect(parseThreshold(sensor, { max: max + 0.01 }).success).toBe(false);
    });
  });

  it.each([
    [{ min: 8, max: 2 }, 'min must be below max'],
    [{ min: 0, max: 0 }, 'min must be below max'],
    [{ min: null }, 'enter a min, a max or both'],
    [{ min: -41 }, 'must be between −40 and 85 °C'],
  ])('rejects tempC %j with "%s"', (values, message) => {
    expect(parseThreshold('tempC', values).error.issues).toMatchObject([
      { path: ['tempC', 'min'], message },
    ]);
  });

  it.each([{ min: 0 }, { min: null, max: 0 }])(
    'accepts the single threshold %j',
    values => {
      expect(parseThreshold('tempC', values).success).toBe(true);
    },
  );

  it('disables a sensor that is omitted', () => {
    expect(thresholdsSchema.parse({}).shockG).toEqual({ enabled: false });
  });
});

describe('loggingIntervalSchema', () => {
  it.each([10, 3600])('accepts %d s', intervalS => {
    expect(loggingIntervalSchema.parse(intervalS)).toBe(intervalS);
  });

  it.each([
    [9, 'must be between 10 and 3600 seconds'],
    [3601, 'must be between 10 and 3600 seconds'],
    [10.5, 'must be a whole number of seconds'],
  ])('rejects %d s with "%s"', (intervalS, message) => {
    expect(
      loggingIntervalSchema.safeParse(intervalS).error.issues,
    ).toMatchObject([{ message }]);
  });
});

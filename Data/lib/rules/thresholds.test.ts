import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildMeasurement } from '../../../test/support/builders';
import { getThresholdExcess, isWithinWarningMargin } from './thresholds';

describe('getThresholdExcess', () => {
  it.each([
    [-1, 3],
    [2, 0],
    [8, 0],
    [9.5, 1.5],
  ])('for %d with 2…8 returns %d', (value, expected) => {
    expect(getThresholdExcess(buildMeasurement({ value }))).toBe(expected);
  });

  it.each([-500, 500])('returns 0 for %d without thresholds', value => {
    expect(
      getThresholdExcess({ value, thresholdMin: null, thresholdMax: null }),
    ).toBe(0);
  });
});

describe('isWithinWarningMargin', () => {
  describe.each([
    // sensor, thresholdMin, thresholdMax, edge of the margin, value outside it
    ['tempC', 2, 8, 7.4, 7.39],
    ['tempC', 2, 8, 2.6, 2.61],
    ['tempC', null, -18, -19.8, -19.81],
    ['tempC', 0, null, 0.5, 0.51],
    ['shockG', null, 2, 1.8, 1.79],
    ['humidityPct', 30, null, 33, 33.01],
    ['lightLux', 0, 1000, 900, 899],
  ])(
    'for %s with min %s and max %s',
    (sensor, thresholdMin, thresholdMax, edgeValue, outsideValue) => {
      const thresholds = { sensor, thresholdMin, thresholdMax };

      it(`includes ${edgeValue}`, () => {
        expect(isWithinWarningMargin({ ...thresholds, value: edgeValue })).toBe(
          true,
        );
      });

      it(`excludes ${outsideValue}`, () => {
        expect(
          isWithinWarningMargin({ ...thresholds, value: outsideValue }),
        ).toBe(false);
      });
    },
  );

  it.each([
    { sensor: 'lightLux', thresholdMin: 0, thresholdMax: 1000, value: 0 },
    { sensor: 'lightLux', thresholdMin: null, thresholdMax: 0, value: 0 },
    { sensor: 'humidityPct', thresholdMin: 30, thresholdMax: 100, value: 100 },
  ])('has no margin at the end of the sensor range: %j', measurement => {
    expect(isWithinWarningMargin(measurement)).toBe(false);
  });

  it('has no margin without thresholds', () => {
    const measurement = buildMeasurement({
      value: 0,
      thresholdMin: null,
      thresholdMax: null,
    });

    expect(isWithinWarningMargin(measurement)).toBe(false);
  });

  it('includes the edge of the margin for any decimal thresholds', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -399, max: 400 }),
        fc.integer({ min: 1, max: 400 }),
        (minTenths, spanTenths) => {
          const measurement = buildMeasurement({
            thresholdMin: minTenths / 10,
            thresholdMax: (minTenths + spanTenths) / 10,
            value: (10 * minTenths + 9 * spanTenths) / 100,
          });

          expect(isWithinWarningMargin(measurement)).toBe(true);
        },
      ),
      { seed: 1 },
    );
  });
});

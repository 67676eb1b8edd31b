import { expect, test } from 'vitest';

import { buildMeasurement } from '../../../../test/support/builders';
import { getChartDomain } from './chartDomain';

test('covers the highest value and the lower threshold', () => {
  const event = buildMeasurement({ value: 12 });

  const [lowest, highest] = getChartDomain(
    [buildMeasurement(), event],
    event,
  ).y;

  expect(lowest).toBeCloseTo(0.8);
  expect(highest).toBeCloseTo(13.2);
});

test('has a width and a height for one point without thresholds', () => {
  const event = buildMeasurement({
    thresholdMin: null,
    thresholdMax: null,
    occurredAt: '1970-01-01T01:00:00.000Z',
  });

  expect(getChartDomain([event], event)).toEqual({
    x: [3_480_000, 3_720_000],
    y: [4.5, 5.5],
  });
});

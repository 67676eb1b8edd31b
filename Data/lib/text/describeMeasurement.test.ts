import { expect, it } from 'vitest';

import { buildMeasurement } from '../../../test/support/builders';
import { describeMeasurement } from './describeMeasurement';

it.each([
  [9.2, 'Temperature 9.2 °C, above 8 °C'],
  [8.004, 'Temperature 8.004 °C, above 8 °C'],
  [8, 'Temperature 8 °C'],
  [2, 'Temperature 2 °C'],
  [-0.5, 'Temperature −0.5 °C, below 2 °C'],
])('describes %d with 2…8 as "%s"', (value, expected) => {
  expect(describeMeasurement(buildMeasurement({ value }))).toBe(expected);
});

it('describes only the value when there are no thresholds', () => {
  const measurement = buildMeasurement({
    sensor: 'shockG',
    value: 12,
    thresholdMin: null,
    thresholdMax: null,
  });

  expect(describeMeasurement(measurement)).toBe('Shock 12 g');
});

import { describe, expect, it } from 'vitest';

import { formatNumber, formatSensorValue } from './sensorText';

describe('formatNumber', () => {
  it('uses a typographic minus sign', () => {
    expect(formatNumber(-18)).toBe('−18');
  });

  it('removes the rounding error of a 32-bit float', () => {
    expect(formatNumber(9.199999809265137)).toBe('9.2');
  });

  it.each([-0, 5.96e-8, -1.19e-7])('formats %d as "0"', value => {
    expect(formatNumber(value)).toBe('0');
  });
});

describe('formatSensorValue', () => {
  it.each([
    ['tempC', 9.2, '9.2 °C'],
    ['humidityPct', 65, '65 %'],
    ['shockG', 4.5, '4.5 g'],
    ['tiltDeg', 30, '30°'],
    ['lightLux', 100_000, '100000 lx'],
  ])('formats %s %d as "%s"', (sensor, value, expected) => {
    expect(formatSensorValue(sensor, value)).toBe(expected);
  });
});

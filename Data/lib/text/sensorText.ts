import type { Sensor } from '../schemas/sensor';

export const SENSOR_LABELS: Record<Sensor, string> = {
  tempC: 'Temperature',
  humidityPct: 'Humidity',
  shockG: 'Shock',
  tiltDeg: 'Tilt',
  lightLux: 'Light',
};

export const SENSOR_UNITS: Record<Sensor, string> = {
  tempC: '°C',
  humidityPct: '%',
  shockG: 'g',
  tiltDeg: '°',
  lightLux: 'lx',
};

/** The decimal precision of the 32-bit floats that firmware stores. */
const FLOAT32_SIGNIFICANT_DIGITS = 7;

/** `String` uses exponent notation below 1e-6. */
const MAX_FRACTION_DIGITS = 6;

/** Formats `value` without float noise and with a typographic minus sign. */
export function formatNumber(value: number): string {
  const significant = Number(value.toPrecision(FLOAT32_SIGNIFICANT_DIGITS));
  const rounded = Number(significant.toFixed(MAX_FRACTION_DIGITS));
  return String(rounded).replace('-', '−');
}

export function formatSensorValue(sensor: Sensor, value: number): string {
  const separator = sensor === 'tiltDeg' ? '' : ' ';
  return `${formatNumber(value)}${separator}${SENSOR_UNITS[sensor]}`;
}

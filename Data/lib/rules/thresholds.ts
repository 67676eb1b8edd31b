import type { Measurement } from '../schemas/event';
import { type Sensor, SENSOR_RANGES } from '../schemas/sensor';

const WARNING_MARGIN_RATIO = 0.1;
const MIN_TEMPERATURE_MARGIN_C = 0.5;

/** Keeps the margin's edge inside it: 8 − 7.4 is not exactly 0.6 in binary. */
const MARGIN_TOLERANCE = 1e-9;

type ValueWithThresholds = Pick<
  Measurement,
  'value' | 'thresholdMin' | 'thresholdMax'
>;

/** How far `value` lies outside its thresholds; 0 unless it is a violation. */
export function getThresholdExcess({
  value,
  thresholdMin,
  thresholdMax,
}: ValueWithThresholds): number {
  if (thresholdMax !== null && value > thresholdMax) {
    return value - thresholdMax;
  }
  if (thresholdMin !== null && value < thresholdMin) {
    return thresholdMin - value;
  }
  return 0;
}

export function isWithinWarningMargin(
  measurement: ValueWithThresholds & { sensor: Sensor },
): boolean {
  const { sensor, value, thresholdMin, thresholdMax } = measurement;
  const margin =
    getWarningMargin(sensor, thresholdMin, thresholdMax) + MARGIN_TOLERANCE;

  const isNearMin =
    thresholdMin !== null &&
    hasWarningMargin(sensor, thresholdMin) &&
    value - thresholdMin <= margin;
  const isNearMax =
    thresholdMax !== null &&
    hasWarningMargin(sensor, thresholdMax) &&
    thresholdMax - value <= margin;
  return isNearMin || isNearMax;
}

/**
 * A threshold at either end of the sensor's range has no margin: darkness is
 * not a warning for a light threshold of 0.
 */
function hasWarningMargin(sensor: Sensor, threshold: number): boolean {
  const { min, max } = SENSOR_RANGES[sensor];
  return min < threshold && threshold < max;
}

function getWarningMargin(
  sensor: Sensor,
  min: number | null,
  max: number | null,
): number {
  if (min !== null && max !== null) return (max - min) * WARNING_MARGIN_RATIO;
  const margin = Math.abs(min ?? max ?? 0) * WARNING_MARGIN_RATIO;
  return sensor === 'tempC'
    ? Math.max(margin, MIN_TEMPERATURE_MARGIN_C)
    : margin;
}

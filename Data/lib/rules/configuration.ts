import type {
  SensorThreshold,
  TagConfiguration,
} from '../schemas/configuration';
import { SENSORS } from '../schemas/sensor';

/** Firmware stores 32-bit floats, so a number read back differs slightly. */
const RELATIVE_TOLERANCE = 1e-6;

/** The thresholds in force: none when the sensor is disabled. */
export function getActiveThresholds({ enabled, min, max }: SensorThreshold): {
  thresholdMin: number | null;
  thresholdMax: number | null;
} {
  if (!enabled) return { thresholdMin: null, thresholdMax: null };
  return { thresholdMin: min ?? null, thresholdMax: max ?? null };
}

export function pickConfiguration({
  thresholds,
  loggingIntervalS,
}: TagConfiguration): TagConfiguration {
  return { thresholds, loggingIntervalS };
}

export function isSameConfiguration(
  left: TagConfiguration,
  right: TagConfiguration,
): boolean {
  return (
    left.loggingIntervalS === right.loggingIntervalS &&
    SENSORS.every(sensor =>
      isSameThreshold(left.thresholds[sensor], right.thresholds[sensor]),
    )
  );
}

export function isSameThreshold(
  left: SensorThreshold,
  right: SensorThreshold,
): boolean {
  const leftActive = getActiveThresholds(left);
  const rightActive = getActiveThresholds(right);
  return (
    isSameValue(leftActive.thresholdMin, rightActive.thresholdMin) &&
    isSameValue(leftActive.thresholdMax, rightActive.thresholdMax)
  );
}

function isSameValue(left: number | null, right: number | null): boolean {
  if (left === null || right === null) return left === right;
  const magnitude = Math.max(1, Math.abs(left));
  return Math.abs(left - right) <= magnitude * RELATIVE_TOLERANCE;
}

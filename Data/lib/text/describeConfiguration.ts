import type { Thresholds } from '../schemas/configuration';
import { type Sensor, SENSORS } from '../schemas/sensor';
import { formatNumber, formatSensorValue, SENSOR_LABELS } from './sensorText';

/** "2 to 8 °C", "up to −18 °C", "at least 30 %" or "no limits". */
export function describeThresholdRange(
  sensor: Sensor,
  min: number | null | undefined,
  max: number | null | undefined,
): string {
  if (min != null && max != null) {
    return `${formatNumber(min)} to ${formatSensorValue(sensor, max)}`;
  }
  if (max != null) return `up to ${formatSensorValue(sensor, max)}`;
  if (min != null) return `at least ${formatSensorValue(sensor, min)}`;
  return 'no limits';
}

/** One line per enabled sensor: "Temperature 2 to 8 °C". */
export function describeThresholds(thresholds: Thresholds): string {
  const descriptions = SENSORS.filter(sensor => thresholds[sensor].enabled).map(
    sensor => {
      const { min, max } = thresholds[sensor];
      return `${SENSOR_LABELS[sensor]} ${describeThresholdRange(sensor, min, max)}`;
    },
  );
  return descriptions.join('\n') || 'No limits';
}

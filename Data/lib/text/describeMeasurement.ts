import type { Measurement } from '../schemas/event';
import { formatSensorValue, SENSOR_LABELS } from './sensorText';

/** "Temperature 9.2 °C, above 8 °C", or "Temperature 5 °C" within thresholds. */
export function describeMeasurement(measurement: Measurement): string {
  const { sensor, value, thresholdMin, thresholdMax } = measurement;
  const valueText = `${SENSOR_LABELS[sensor]} ${formatSensorValue(sensor, value)}`;
  if (thresholdMax !== null && value > thresholdMax) {
    return `${valueText}, above ${formatSensorValue(sensor, thresholdMax)}`;
  }
  if (thresholdMin !== null && value < thresholdMin) {
    return `${valueText}, below ${formatSensorValue(sensor, thresholdMin)}`;
  }
  return valueText;
}

import {
  describeThresholdRange,
  describeThresholds,
  formatDuration,
  getActiveThresholds,
  isSameThreshold,
  type Sensor,
  SENSOR_LABELS,
  SENSORS,
  type TagConfiguration,
} from '@haulfinch/data';

/** One line per changed setting: "Temperature: 2 to 8 °C → 0 to 4 °C". */
export function describeConfigurationChange(
  previous: TagConfiguration | null,
  current: TagConfiguration,
): string {
  if (!previous) return describeThresholds(current.thresholds);

  const lines = SENSORS.filter(
    sensor =>
      !isSameThreshold(previous.thresholds[sensor], current.thresholds[sensor]),
  ).map(
    sensor =>
      `${SENSOR_LABELS[sensor]}: ${describeRange(previous, sensor)} → ${describeRange(current, sensor)}`,
  );
  if (previous.loggingIntervalS !== current.loggingIntervalS) {
    lines.push(
      `Logging interval: ${formatDuration(previous.loggingIntervalS)} → ${formatDuration(current.loggingIntervalS)}`,
    );
  }
  return lines.join('\n');
}

function describeRange({ thresholds }: TagConfiguration, sensor: Sensor) {
  const { thresholdMin, thresholdMax } = getActiveThresholds(
    thresholds[sensor],
  );
  return describeThresholdRange(sensor, thresholdMin, thresholdMax);
}

import { z } from 'zod';

import { formatNumber, formatSensorValue } from '../text/sensorText';
import { mapSensors, type Sensor, SENSOR_RANGES } from './sensor';

const MIN_LOGGING_INTERVAL_S = 10;
export const MAX_LOGGING_INTERVAL_S = 3600;

/** `min` and `max` are absent or null when that side has no threshold. */
function createSensorThresholdSchema(sensor: Sensor) {
  const range = SENSOR_RANGES[sensor];
  const rangeMessage = `must be between ${formatNumber(range.min)} and ${formatSensorValue(sensor, range.max)}`;
  const valueSchema = z
    .number()
    .min(range.min, rangeMessage)
    .max(range.max, rangeMessage)
    .nullish();

  return z
    .object({ enabled: z.boolean(), min: valueSchema, max: valueSchema })
    .refine(({ enabled, min, max }) => !enabled || min != null || max != null, {
      error: 'enter a min, a max or both',
      path: ['min'],
    })
    .refine(({ min, max }) => min == null || max == null || min < max, {
      error: 'min must be below max',
      path: ['min'],
    });
}

/** An omitted sensor is disabled. */
export const thresholdsSchema = z.object(
  mapSensors(sensor =>
    createSensorThresholdSchema(sensor).default({ enabled: false }),
  ),
);
export type Thresholds = z.infer<typeof thresholdsSchema>;
export type SensorThreshold = Thresholds[Sensor];

const intervalMessage = `must be between ${MIN_LOGGING_INTERVAL_S} and ${MAX_LOGGING_INTERVAL_S} seconds`;

export const loggingIntervalSchema = z
  .int('must be a whole number of seconds')
  .min(MIN_LOGGING_INTERVAL_S, intervalMessage)
  .max(MAX_LOGGING_INTERVAL_S, intervalMessage);

export const tagConfigurationSchema = z.object({
  thresholds: thresholdsSchema,
  loggingIntervalS: loggingIntervalSchema,
});
export type TagConfiguration = z.infer<typeof tagConfigurationSchema>;

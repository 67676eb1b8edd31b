import { z } from 'zod';

import {
  loggingIntervalSchema,
  mapSensors,
  MAX_LOGGING_INTERVAL_S,
  parseTypedNumber,
  type Sensor,
  SENSOR_RANGES,
  type SensorThreshold,
  type TagConfiguration,
  thresholdsSchema,
} from '@haulfinch/data';

export const DEFAULT_CONFIGURATION: TagConfiguration = {
  thresholds: mapSensors(sensor => ({ enabled: sensor === 'tempC' })),
  loggingIntervalS: 300,
};

function createThresholdFormSchema(sensor: Sensor) {
  return z
    .object({ enabled: z.boolean(), min: z.string(), max: z.string() })
    .transform((fields, context): SensorThreshold => {
      if (!fields.enabled) return { enabled: false };

      function parseField(name: 'min' | 'max') {
        const result = parseTypedNumber(
          fields[name],
          SENSOR_RANGES[sensor].max,
        );
        if (result.isValid) return result.value;
        context.addIssue({
          code: 'custom',
          message: result.message,
          path: [name],
        });
        return undefined;
      }
      return { enabled: true, min: parseField('min'), max: parseField('max') };
    })
    .pipe(thresholdsSchema.shape[sensor].unwrap());
}

const intervalFormSchema = z
  .string()
  .transform((text, context) => {
    const result = parseTypedNumber(text, MAX_LOGGING_INTERVAL_S);
    if (result.isValid) return result.value ?? 0;
    context.addIssue({ code: 'custom', message: result.message });
    return z.NEVER;
  })
  .pipe(loggingIntervalSchema);

/** Parses the typed text, then applies the rules that the server applies. */
export const configurationFormSchema = z.object({
  thresholds: z.object(mapSensors(createThresholdFormSchema)),
  loggingIntervalS: intervalFormSchema,
});

export type ConfigurationFormValues = z.input<typeof configurationFormSchema>;

export function toConfigurationFormValues({
  thresholds,
  loggingIntervalS,
}: TagConfiguration): ConfigurationFormValues {
  return {
    thresholds: mapSensors(sensor => {
      const { enabled, min, max } = thresholds[sensor];
      return { enabled, min: String(min ?? ''), max: String(max ?? '') };
    }),
    loggingIntervalS: String(loggingIntervalS),
  };
}

/** A cross-field error is reported on `min`, so each change validates both fields. */
export function getThresholdRules(sensor: Sensor) {
  return {
    deps: [
      `thresholds.${sensor}.min` as const,
      `thresholds.${sensor}.max` as const,
    ],
  };
}

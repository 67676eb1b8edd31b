import {
  type TagConfiguration,
  type Thresholds,
  thresholdsSchema,
} from '@haulfinch/data';

export interface TemplatePreset extends TagConfiguration {
  name: string;
}

function createPreset(
  name: string,
  thresholds: Partial<Thresholds>,
): TemplatePreset {
  return {
    name,
    thresholds: thresholdsSchema.parse(thresholds),
    loggingIntervalS: 300,
  };
}

export const TEMPLATE_PRESETS = [
  createPreset('Chilled', { tempC: { enabled: true, min: 2, max: 8 } }),
  createPreset('Room temperature', {
    tempC: { enabled: true, min: 15, max: 25 },
  }),
  createPreset('Frozen', { tempC: { enabled: true, max: -18 } }),
  createPreset('Fragile goods', {
    shockG: { enabled: true, max: 5 },
    tiltDeg: { enabled: true, max: 45 },
  }),
];

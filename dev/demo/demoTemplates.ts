import { type TagConfiguration, thresholdsSchema } from '@haulfinch/data';

export interface DemoTemplate extends TagConfiguration {
  name: string;
  description: string;
}

export const DEMO_TEMPLATES = {
  pharma: {
    name: 'Chilled pharma',
    description: 'Vaccines, insulin and other medicines that must not freeze.',
    thresholds: thresholdsSchema.parse({
      tempC: { enabled: true, min: 2, max: 8 },
    }),
    loggingIntervalS: 900,
  },
  frozen: {
    name: 'Frozen food',
    description: 'Fish, meat and ice cream in a freezer trailer.',
    thresholds: thresholdsSchema.parse({
      tempC: { enabled: true, min: -26, max: -18 },
    }),
    loggingIntervalS: 1800,
  },
  produce: {
    name: 'Fresh produce',
    description: 'Berries, salad and cut flowers: cool and humid.',
    thresholds: thresholdsSchema.parse({
      tempC: { enabled: true, min: 0, max: 5 },
      humidityPct: { enabled: true, min: 80, max: 98 },
    }),
    loggingIntervalS: 1800,
  },
  fragile: {
    name: 'Fragile equipment',
    description: 'Instruments and electronics: dry, and no drops.',
    thresholds: thresholdsSchema.parse({
      tempC: { enabled: true, min: 5, max: 35 },
      humidityPct: { enabled: true, max: 70 },
      shockG: { enabled: true, max: 5 },
    }),
    loggingIntervalS: 3600,
  },
} satisfies Record<string, DemoTemplate>;

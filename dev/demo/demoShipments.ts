import { DEMO_TEMPLATES, type DemoTemplate } from './demoTemplates';

/** A registered tag and the parameters of its generated history. */
export interface DemoShipment {
  deviceId: string;
  name: string;
  template: DemoTemplate;
  modelCode: number;
  batteryPct: number;
  distanceM: number;
  /** Like every `…AgeHours`, counted back from the time of seeding. */
  setupAgeHours: number;
  /** Later events are on the tag only. */
  lastReadAgeHours: number;
  /** Negative for a due time that lies ahead. */
  dueAgeHours?: number;
  deliveryAgeHours?: number;
  baselineTempC: number;
  baselineHumidityPct?: number;
  excursion?: { peakAgeHours: number; peakTempC: number };
  impact?: { ageHours: number; shockG: number };
  /** The manager has acknowledged the tag's incident with this note. */
  acknowledgementNote?: string;
}

export const DEMO_SHIPMENTS: DemoShipment[] = [
  {
    deviceId: 'C47A1E0B52D3',
    name: 'Vaccines pallet 7',
    template: DEMO_TEMPLATES.pharma,
    modelCode: 1,
    batteryPct: 86,
    distanceM: 3,
    setupAgeHours: 62,
    lastReadAgeHours: 0,
    dueAgeHours: -30,
    baselineTempC: 4.8,
    excursion: { peakAgeHours: 3, peakTempC: 10.6 },
  },
  {
    deviceId: 'C47A1E2F90A6',
    name: 'Insulin, Milan hospital',
    template: DEMO_TEMPLATES.pharma,
    modelCode: 1,
    batteryPct: 93,
    distanceM: 4,
    setupAgeHours: 60,
    lastReadAgeHours: 0,
    dueAgeHours: -52,
    baselineTempC: 5.1,
  },
  {
    deviceId: 'C47A1E6418EC',
    name: 'Strawberries, rear door',
    template: DEMO_TEMPLATES.produce,
    modelCode: 2,
    batteryPct: 71,
    distanceM: 8,
    setupAgeHours: 44,
    lastReadAgeHours: 0,
    baselineTempC: 2.3,
    baselineHumidityPct: 90,
    excursion: { peakAgeHours: 9, peakTempC: 4.7 },
  },
  {
    deviceId: 'C47A1E83C745',
    name: 'Salmon fillets, trailer 12',
    template: DEMO_TEMPLATES.frozen,
    modelCode: 1,
    batteryPct: 14,
    distanceM: 17,
    setupAgeHours: 70,
    lastReadAgeHours: 0,
    baselineTempC: -21.8,
  },
  {
    deviceId: 'C47A1E9D3B71',
    name: 'Tulips, trolley 3',
    template: DEMO_TEMPLATES.produce,
    modelCode: 2,
    batteryPct: 64,
    distanceM: 6,
    setupAgeHours: 52,
    lastReadAgeHours: 6,
    baselineTempC: 2.1,
    baselineHumidityPct: 88,
  },
  {
    deviceId: 'C47A1EB1064F',
    name: 'Ultrasound scanner crate',
    template: DEMO_TEMPLATES.fragile,
    modelCode: 3,
    batteryPct: 78,
    distanceM: 12,
    setupAgeHours: 72,
    lastReadAgeHours: 0,
    baselineTempC: 17.5,
    baselineHumidityPct: 46,
    impact: { ageHours: 27.1, shockG: 7.8 },
    acknowledgementNote:
      'Crate slipped off the forklift. No visible damage; the consignee will test the scanner before signing.',
  },
  {
    deviceId: 'C47A1ED85E29',
    name: 'Ice cream, Basel depot',
    template: DEMO_TEMPLATES.frozen,
    modelCode: 1,
    batteryPct: 57,
    distanceM: 100,
    setupAgeHours: 68,
    lastReadAgeHours: 20,
    dueAgeHours: 5,
    baselineTempC: -23,
  },
  {
    deviceId: 'C47A1EF2A980',
    name: 'Server racks, Frankfurt',
    template: DEMO_TEMPLATES.fragile,
    modelCode: 3,
    batteryPct: 90,
    distanceM: 100,
    setupAgeHours: 72,
    lastReadAgeHours: 41,
    dueAgeHours: 38,
    deliveryAgeHours: 41,
    baselineTempC: 18.2,
    baselineHumidityPct: 42,
  },
];

export const UNCONFIGURED_DEMO_TAGS = [
  { deviceId: 'C47A1E4A77B2', modelCode: 1, batteryPct: 100, distanceM: 1 },
  { deviceId: 'C47A1E5C0D18', modelCode: 3, batteryPct: 98, distanceM: 2 },
];

import {
  type EventInput,
  getThresholdExcess,
  type Measurement,
  type Tag,
  type TagConfiguration,
  type Thresholds,
} from '@haulfinch/data';

const CONFIGURED_AT = '2024-06-10T06:00:00.000Z';
const OCCURRED_AT = '2024-06-10T08:00:00.000Z';

/** tempC 2…8, with every other sensor disabled. */
export function buildThresholds(
  overrides: Partial<Thresholds> = {},
): Thresholds {
  return {
    tempC: { enabled: true, min: 2, max: 8 },
    humidityPct: { enabled: false },
    shockG: { enabled: false },
    tiltDeg: { enabled: false },
    lightLux: { enabled: false },
    ...overrides,
  };
}

export function buildConfiguration(
  overrides: Partial<TagConfiguration> = {},
): TagConfiguration {
  return { thresholds: buildThresholds(), loggingIntervalS: 300, ...overrides };
}

/** A tag that has been set up and never read out. */
export function buildTag(overrides: Partial<Tag> = {}): Tag {
  return {
    ...buildConfiguration(),
    id: '00000000-0000-7000-8000-000000000001',
    orgId: '00000000-0000-7000-8000-000000000002',
    deviceId: 'A4C1380F2B7E',
    name: 'Vaccine pallet 1',
    model: 'T-100',
    firmware: '2.4.1',
    batteryPct: 80,
    operatingHours: 812,
    profileId: null,
    configuredAt: CONFIGURED_AT,
    calibration: null,
    condition: 'unknown',
    conditionEvent: null,
    lastReadAt: null,
    lastSeenAt: CONFIGURED_AT,
    lastBatteryAt: CONFIGURED_AT,
    lastLat: null,
    lastLng: null,
    lastPositionAt: null,
    sequenceEpoch: 0,
    setupTagSeq: null,
    storedSeqRanges: [],
    highestSeqOccurredAt: null,
    dueAt: null,
    deliveredAt: null,
    removedAt: null,
    createdBy: '00000000-0000-7000-8000-000000000003',
    createdAt: CONFIGURED_AT,
    revision: 0,
    ...overrides,
  };
}

export function buildEventInput(
  overrides: Partial<EventInput> = {},
): EventInput {
  return {
    tagSeq: 1,
    sensor: 'tempC',
    value: 5,
    occurredAt: OCCURRED_AT,
    ...overrides,
  };
}

/** 5 °C with thresholds 2…8. `isViolation` follows the value unless given. */
export function buildMeasurement(
  overrides: Partial<Measurement> = {},
): Measurement {
  const measurement: Omit<Measurement, 'isViolation'> = {
    sensor: 'tempC',
    value: 5,
    thresholdMin: 2,
    thresholdMax: 8,
    occurredAt: OCCURRED_AT,
    hasInvalidClock: false,
    ...overrides,
  };
  return { isViolation: getThresholdExcess(measurement) > 0, ...measurement };
}

import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import { v5 as uuidV5 } from 'uuid';

import {
  type EventInput,
  type FixInput,
  HOUR_MS,
  SECOND_MS,
  type Sensor,
  type Timestamp,
  toTimestamp,
} from '@haulfinch/data';

import { getRoutePosition } from './demoRoute';
import type { DemoShipment } from './demoShipments';

const THERMOSTAT_PERIOD_HOURS = 3.3;
const THERMOSTAT_AMPLITUDE_C = 0.6;
const TEMPERATURE_NOISE_C = 0.15;
const EXCURSION_WIDTH_HOURS = 0.7;
const HUMIDITY_NOISE_PCT = 2.5;
const ROAD_SHOCK_PROBABILITY = 0.15;
const ROAD_SHOCK_RANGE_G = { min: 0.8, max: 2.6 };
const FIX_INTERVAL_HOURS = 3;
const FIX_ACCURACY_M = 12;

interface Sample {
  sensor: Sensor;
  value: number;
  ageHours: number;
}

/** Truncated to whole seconds, the resolution of a tag's clock. */
export function getTimestampAtAge(ageHours: number, nowMs: number): Timestamp {
  const epochMs = nowMs - ageHours * HOUR_MS;
  return toTimestamp(Math.floor(epochMs / SECOND_MS) * SECOND_MS);
}

/** The tag's whole log, oldest first. Equal arguments give equal events. */
export function generateEvents(
  shipment: DemoShipment,
  nowMs: number,
): EventInput[] {
  return generateSamples(shipment)
    .sort((first, second) => second.ageHours - first.ageHours)
    .map(({ sensor, value, ageHours }, index) => ({
      tagSeq: index + 1,
      sensor,
      value: Number(value.toFixed(1)),
      occurredAt: getTimestampAtAge(ageHours, nowMs),
    }));
}

export function generateFixes(
  { deviceId, lastReadAgeHours, setupAgeHours }: DemoShipment,
  nowMs: number,
): FixInput[] {
  const fixes: FixInput[] = [];
  for (
    let ageHours = lastReadAgeHours;
    ageHours <= setupAgeHours;
    ageHours += FIX_INTERVAL_HOURS
  ) {
    fixes.push({
      id: uuidV5(`${deviceId}/${nowMs}/${ageHours}`, uuidV5.URL),
      ...getRoutePosition(ageHours),
      accuracyM: FIX_ACCURACY_M,
      recordedAt: getTimestampAtAge(ageHours, nowMs),
    });
  }
  return fixes.reverse();
}

function generateSamples(shipment: DemoShipment): Sample[] {
  const { template, baselineHumidityPct, impact, setupAgeHours } = shipment;
  const generator = mersenne(Number.parseInt(shipment.deviceId.slice(-6), 16));
  const getRandom = (min: number, max: number) =>
    min + (max - min) * uniformFloat64(generator);
  const intervalHours = (template.loggingIntervalS * SECOND_MS) / HOUR_MS;

  const samples: Sample[] = [];
  for (let ageHours = 0; ageHours < setupAgeHours; ageHours += intervalHours) {
    const noiseC = getRandom(-TEMPERATURE_NOISE_C, TEMPERATURE_NOISE_C);
    const tempC = computeTempC(shipment, ageHours, noiseC);
    samples.push({ sensor: 'tempC', value: tempC, ageHours });
    if (baselineHumidityPct !== undefined) {
      const value = baselineHumidityPct + getRandom(-1, 1) * HUMIDITY_NOISE_PCT;
      samples.push({ sensor: 'humidityPct', value, ageHours });
    }
    const hasRoadShock = getRandom(0, 1) < ROAD_SHOCK_PROBABILITY;
    if (template.thresholds.shockG.enabled && hasRoadShock) {
      const value = getRandom(ROAD_SHOCK_RANGE_G.min, ROAD_SHOCK_RANGE_G.max);
      samples.push({ sensor: 'shockG', value, ageHours });
    }
  }
  if (impact) {
    const { shockG, ageHours } = impact;
    samples.push({ sensor: 'shockG', value: shockG, ageHours });
  }
  return samples;
}

/** A thermostat cycle, blended into the excursion's peak by a Gaussian weight. */
function computeTempC(
  { baselineTempC, excursion }: DemoShipment,
  ageHours: number,
  noiseC: number,
): number {
  const phase = (2 * Math.PI * ageHours) / THERMOSTAT_PERIOD_HOURS;
  const tempC =
    baselineTempC + THERMOSTAT_AMPLITUDE_C * Math.sin(phase) + noiseC;
  if (!excursion) return tempC;

  const offset = (ageHours - excursion.peakAgeHours) / EXCURSION_WIDTH_HOURS;
  return tempC + (excursion.peakTempC - tempC) * Math.exp(-(offset ** 2));
}

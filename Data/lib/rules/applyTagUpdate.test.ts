import { describe, expect, it } from 'vitest';

import {
  buildConfiguration,
  buildMeasurement,
  buildTag,
  buildThresholds,
} from '../../../test/support/builders';
import { applyTagUpdate } from './applyTagUpdate';

const EARLIER = '2024-06-10T07:00:00.000Z';
const STORED = '2024-06-10T08:00:00.000Z';
const LATER = '2024-06-10T09:00:00.000Z';
const NOW = '2024-06-10T10:00:00.000Z';
const FUTURE = '2030-01-01T00:00:00.000Z';
const nowMs = Date.parse(NOW);

const tag = buildTag({
  profileId: 'stored-profile',
  configuredAt: STORED,
  lastSeenAt: STORED,
  lastBatteryAt: STORED,
  lastReadAt: STORED,
  batteryPct: 80,
  operatingHours: 812,
  condition: 'violation',
  conditionEvent: buildMeasurement({ value: 9.2 }),
});

describe('a configuration change', () => {
  const thresholds = buildThresholds({ tempC: { enabled: true, max: -18 } });

  it('stores the thresholds and keeps the interval that it omits', () => {
    const updated = applyTagUpdate(
      tag,
      { thresholds, configuredAt: LATER },
      nowMs,
    );

    expect(updated).toMatchObject({
      thresholds,
      loggingIntervalS: 300,
      configuredAt: LATER,
    });
  });

  it.each([{ thresholds }, { loggingIntervalS: 60 }])(
    'resets a violation (case %#)',
    update => {
      expect(applyTagUpdate(tag, update, nowMs)).toMatchObject({
        condition: 'ok',
        conditionEvent: null,
      });
    },
  );

  it('has no effect when it equals the stored configuration', () => {
    const update = { ...buildConfiguration(), configuredAt: LATER };

    expect(applyTagUpdate(tag, update, nowMs)).toEqual(tag);
  });

  it('has no effect when its configuredAt is older', () => {
    expect(
      applyTagUpdate(tag, { thresholds, configuredAt: EARLIER }, nowMs),
    ).toEqual(tag);
  });

  it('applies when its configuredAt equals the stored one', () => {
    const update = { loggingIntervalS: 60, configuredAt: STORED };

    expect(applyTagUpdate(tag, update, nowMs).loggingIntervalS).toBe(60);
  });

  it('clears profileId for custom thresholds', () => {
    expect(applyTagUpdate(tag, { thresholds }, nowMs).profileId).toBeNull();
  });

  it('changes only profileId for a template with the stored values', () => {
    const update = { ...buildConfiguration(), profileId: 'other-profile' };

    expect(applyTagUpdate(tag, update, nowMs)).toEqual({
      ...tag,
      profileId: 'other-profile',
    });
  });
});

describe('an observation', () => {
  it('stores newer values', () => {
    const update = {
      lastSeenAt: LATER,
      batteryPct: 0,
      firmware: '2.5.0',
      operatingHours: 813,
    };

    expect(applyTagUpdate(tag, update, nowMs)).toMatchObject(update);
  });

  it('has no effect when it is older than the stored one', () => {
    const update = {
      lastSeenAt: EARLIER,
      lastReadAt: EARLIER,
      batteryPct: 95,
      operatingHours: 811,
    };

    expect(applyTagUpdate(tag, update, nowMs)).toEqual(tag);
  });

  it('stores higher operating hours even when it is older', () => {
    const update = { lastSeenAt: EARLIER, batteryPct: 95, operatingHours: 900 };

    expect(applyTagUpdate(tag, update, nowMs)).toEqual({
      ...tag,
      operatingHours: 900,
    });
  });

  it('turns ok into warning at battery 19 %', () => {
    const okTag = buildTag({ condition: 'ok', lastReadAt: STORED });

    expect(applyTagUpdate(okTag, { batteryPct: 19 }, nowMs).condition).toBe(
      'warning',
    );
  });
});

it('turns unknown into ok after a read-out without events', () => {
  expect(
    applyTagUpdate(buildTag(), { lastReadAt: LATER }, nowMs),
  ).toMatchObject({ condition: 'ok', lastReadAt: LATER });
});

it.each([{ name: 'Reefer 7' }, { calibration: { x: 0, y: 0, z: 1 } }])(
  'changes no other field for %j',
  update => {
    expect(applyTagUpdate(tag, update, nowMs)).toEqual({ ...tag, ...update });
  },
);

it.each(['configuredAt', 'lastSeenAt', 'lastReadAt'])(
  'clamps a future %s to the present',
  field => {
    const update = { loggingIntervalS: 60, [field]: FUTURE };

    expect(applyTagUpdate(tag, update, nowMs)[field]).toBe(NOW);
  },
);

import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MINUTE_MS, toTimestamp } from '../time';
import { getGroupingRange, groupViolations } from './groupViolations';

const START_MS = Date.parse('2024-06-10T08:00:00.000Z');
const NOW_MS = Date.parse('2024-06-12T08:00:00.000Z');

function buildViolation(minute, overrides = {}) {
  return {
    id: `event-${minute}`,
    sensor: 'tempC',
    value: 9,
    thresholdMin: 2,
    thresholdMax: 8,
    isViolation: true,
    occurredAt: toTimestamp(START_MS + minute * MINUTE_MS),
    hasInvalidClock: false,
    ...overrides,
  };
}

function buildBatch(...minutes) {
  return minutes.map(minute => buildViolation(minute));
}

/** Groups each batch against the stored results of those before it. */
function groupBatches(batches, loggingIntervalS = 300) {
  const alerts = new Map();
  const incidents = new Map();
  const openedAlerts = [];
  for (const violations of batches) {
    const result = groupViolations(violations, {
      storedAlerts: [...alerts.values()],
      storedIncidents: [...incidents.values()],
      loggingIntervalS,
      nowMs: NOW_MS,
      createId: randomUUID,
    });
    result.alerts.forEach(alert => alerts.set(alert.id, alert));
    result.incidents.forEach(incident => incidents.set(incident.id, incident));
    openedAlerts.push(...result.openedAlerts);
  }
  return {
    alerts: [...alerts.values()],
    incidents: [...incidents.values()],
    openedAlerts,
  };
}

test('makes two alerts of violations at 0, 10 and 20 min', () => {
  const { alerts } = groupBatches([buildBatch(20, 0, 10)]);

  expect(alerts).toMatchObject([
    { eventId: 'event-0', violationCount: 2 },
    { eventId: 'event-20', violationCount: 1 },
  ]);
});

test.each([
  [15, 1],
  [-15, 1],
  [15.01, 2],
  [-15.01, 2],
])(
  'a violation %d min from an alert leaves %i alerts',
  (minute, alertCount) => {
    const { alerts } = groupBatches([buildBatch(0), buildBatch(minute)]);

    expect(alerts).toHaveLength(alertCount);
  },
);

test('groups each sensor separately', () => {
  const { incidents } = groupBatches([
    [buildViolation(0), buildViolation(1, { sensor: 'shockG' })],
  ]);

  expect(incidents).toMatchObject([{ sensor: 'tempC' }, { sensor: 'shockG' }]);
});

test.each([
  [300, 25, 1],
  [300, 26, 2],
  [3600, 100, 1],
  [3600, 101, 2],
])(
  'at an interval of %i s, violations at 0, 10 and %i min make %i incidents',
  (loggingIntervalS, minute, incidentCount) => {
    const { incidents } = groupBatches(
      [buildBatch(0, 10, minute)],
      loggingIntervalS,
    );

    expect(incidents).toHaveLength(incidentCount);
  },
);

test('only the alert that opens an incident is audible', () => {
  const { openedAlerts } = groupBatches([buildBatch(0, 10, 20, 60)]);

  expect(openedAlerts.map(alert => alert.isAudible)).toEqual([
    true,
    false,
    true,
  ]);
});

test('an incident keeps its period, its extremes and its worst violation', () => {
  const violations = [1, 9, 12, 9].map((value, minute) =>
    buildViolation(minute, { value }),
  );

  const { incidents } = groupBatches([violations]);

  expect(incidents).toMatchObject([
    {
      startedAt: '2024-06-10T08:00:00.000Z',
      endedAt: '2024-06-10T08:03:00.000Z',
      violationCount: 4,
      alertCount: 1,
      lowestValue: 1,
      highestValue: 12,
      worstEventId: 'event-2',
    },
  ]);
});

test('a late alert between two incidents joins the earlier one', () => {
  const { incidents } = groupBatches(
    [buildBatch(120), buildBatch(0), buildBatch(60)],
    3600,
  );

  expect(incidents).toMatchObject([
    { startedAt: '2024-06-10T10:00:00.000Z', alertCount: 1 },
    { startedAt: '2024-06-10T08:00:00.000Z', alertCount: 2 },
  ]);
});

test('a late alert joins an incident that only its last violation is near', () => {
  const { incidents } = groupBatches([buildBatch(30), buildBatch(0, 10)], 900);

  expect(incidents).toMatchObject([{ alertCount: 2, violationCount: 3 }]);
});

test('groups violations with an invalid clock by their upload time', () => {
  const violations = [0, 600].map(minute =>
    buildViolation(minute, { hasInvalidClock: true }),
  );

  const { alerts } = groupBatches([violations]);

  expect(alerts).toMatchObject([
    { occurredAt: '2024-06-12T08:00:00.000Z', violationCount: 2 },
  ]);
});

test('the grouping range extends the violations by the incident gap', () => {
  expect(getGroupingRange(buildBatch(0, 60), 3600, NOW_MS)).toEqual({
    from: '2024-06-10T06:30:00.000Z',
    to: '2024-06-10T10:30:00.000Z',
  });
});

test('violations in time order group alike in one batch and one by one', () => {
  const getIncidents = batches =>
    groupBatches(batches).incidents.map(incident => ({
      ...incident,
      id: null,
    }));

  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(200), { maxLength: 40 }), minutes => {
      const violations = buildBatch(
        ...minutes.sort((left, right) => left - right),
      );

      expect(getIncidents(violations.map(violation => [violation]))).toEqual(
        getIncidents([violations]),
      );
    }),
    { seed: 1 },
  );
});

import { describe, expect, it } from 'vitest';

import { buildMeasurement, buildTag } from '../../../test/support/builders';
import { computeCondition, pickConditionEvent } from './condition';

const LATER = '2024-06-10T09:00:00.000Z';
const LATEST = '2024-06-10T10:00:00.000Z';
const violation = buildMeasurement({ value: 9.2 });
const warning = buildMeasurement({ value: 7.4 });

describe('computeCondition', () => {
  it('is unknown for a tag that was never read, even with a low battery', () => {
    expect(computeCondition(buildTag({ batteryPct: 5 }))).toBe('unknown');
  });

  it.each([
    [0, 'warning'],
    [19, 'warning'],
    [20, 'ok'],
  ])('with batteryPct %i is %s', (batteryPct, expected) => {
    expect(computeCondition(buildTag({ lastReadAt: LATER, batteryPct }))).toBe(
      expected,
    );
  });

  it('is warning after a value near a threshold', () => {
    const tag = buildTag({ lastReadAt: LATER, conditionEvent: warning });

    expect(computeCondition(tag)).toBe('warning');
  });

  it('ranks a violation above a low battery', () => {
    const tag = buildTag({
      lastReadAt: LATER,
      conditionEvent: violation,
      batteryPct: 5,
    });

    expect(computeCondition(tag)).toBe('violation');
  });

  it('reports a violation from an incomplete first read-out', () => {
    const tag = buildTag({
      lastReadAt: null,
      storedSeqRanges: [[1, 3]],
      conditionEvent: violation,
    });

    expect(computeCondition(tag)).toBe('violation');
  });
});

describe('pickConditionEvent', () => {
  it('ignores a value outside the warning margin', () => {
    expect(pickConditionEvent(null, buildMeasurement({ value: 5 }))).toBeNull();
  });

  it.each([5, 7.4, 8.5])(
    'keeps a violation of 9.2 over a later value of %d',
    value => {
      const candidate = buildMeasurement({ value, occurredAt: LATER });

      expect(pickConditionEvent(violation, candidate)).toBe(violation);
    },
  );

  it('replaces a warning with a violation', () => {
    expect(pickConditionEvent(warning, violation)).toBe(violation);
  });

  it('picks the larger excess on either side of the thresholds', () => {
    const candidate = buildMeasurement({ value: -1 });

    expect(pickConditionEvent(violation, candidate)).toBe(candidate);
  });

  it('picks the later of two warnings', () => {
    const candidate = buildMeasurement({ value: 2.5, occurredAt: LATER });

    expect(pickConditionEvent(warning, candidate)).toBe(candidate);
  });

  it('keeps a large violation over later small ones of several sensors', () => {
    const measurements = [
      buildMeasurement({ value: 25 }),
      buildMeasurement({
        sensor: 'humidityPct',
        value: 61,
        thresholdMax: 60,
        occurredAt: LATER,
      }),
      buildMeasurement({ value: 8.1, occurredAt: LATEST }),
    ];

    expect(measurements.reduce(pickConditionEvent, null).value).toBe(25);
  });
});

it("computes unknown while only an earlier trip's events are stored", () => {
  const tag = buildTag({ setupTagSeq: 3, storedSeqRanges: [[1, 3]] });

  expect(computeCondition(tag)).toBe('unknown');
});

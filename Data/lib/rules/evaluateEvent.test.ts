import { describe, expect, it } from 'vitest';

import {
  buildEventInput,
  buildTag,
  buildThresholds,
} from '../../../test/support/builders';
import { evaluateEvent } from './evaluateEvent';

const context = {
  tag: buildTag(),
  sequenceEpoch: 0,
  nowMs: Date.parse('2024-06-10T08:00:00.000Z'),
};

it.each([
  [-60, true],
  [1.99, true],
  [2, false],
  [8, false],
  [8.01, true],
  [9.2, true],
])('evaluates %d with thresholds 2…8 to isViolation %s', (value, expected) => {
  expect(evaluateEvent(buildEventInput({ value }), context).isViolation).toBe(
    expected,
  );
});

it('copies the thresholds to the event', () => {
  expect(evaluateEvent(buildEventInput(), context)).toMatchObject({
    thresholdMin: 2,
    thresholdMax: 8,
  });
});

it('treats a threshold of 0 as a value', () => {
  const tag = buildTag({
    thresholds: buildThresholds({ tempC: { enabled: true, min: 0 } }),
  });

  const event = evaluateEvent(buildEventInput({ value: -0.1 }), {
    ...context,
    tag,
  });

  expect(event).toMatchObject({
    isViolation: true,
    thresholdMin: 0,
    thresholdMax: null,
  });
});

it('ignores the thresholds of a disabled sensor', () => {
  const tag = buildTag({
    thresholds: buildThresholds({ tempC: { enabled: false, min: 2, max: 8 } }),
  });

  const event = evaluateEvent(buildEventInput({ value: 30 }), {
    ...context,
    tag,
  });

  expect(event).toMatchObject({
    isViolation: false,
    thresholdMin: null,
    thresholdMax: null,
  });
});

it('evaluates and marks an event with an invalid clock', () => {
  const input = buildEventInput({
    value: 9.2,
    occurredAt: '1970-01-01T00:05:00.000Z',
  });

  expect(evaluateEvent(input, context)).toMatchObject({
    isViolation: true,
    hasInvalidClock: true,
  });
});

it('keeps latitude 0 and longitude 0', () => {
  expect(
    evaluateEvent(buildEventInput({ lat: 0, lng: 0 }), context),
  ).toMatchObject({ lat: 0, lng: 0 });
});

it('stores an absent position as null', () => {
  expect(evaluateEvent(buildEventInput(), context)).toMatchObject({
    lat: null,
    lng: null,
  });
});

describe('on a reused tag with setupTagSeq 57', () => {
  const tag = buildTag({ setupTagSeq: 57 });

  it('stores tagSeq 57 without thresholds', () => {
    const input = buildEventInput({ tagSeq: 57, value: 30 });

    expect(evaluateEvent(input, { ...context, tag })).toMatchObject({
      isViolation: false,
      thresholdMin: null,
      thresholdMax: null,
    });
  });

  it('evaluates tagSeq 58', () => {
    const input = buildEventInput({ tagSeq: 58, value: 30 });

    expect(evaluateEvent(input, { ...context, tag }).isViolation).toBe(true);
  });

  it('evaluates tagSeq 1 after a counter reset', () => {
    const input = buildEventInput({ tagSeq: 1, value: 30 });

    expect(
      evaluateEvent(input, { ...context, tag, sequenceEpoch: 1 }).isViolation,
    ).toBe(true);
  });
});

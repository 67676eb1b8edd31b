import { describe, expect, it } from 'vitest';

import { clampToPresent, isClockInvalid } from './clock';

const NOW = '2024-06-10T08:00:00.000Z';
const nowMs = Date.parse(NOW);

describe('isClockInvalid', () => {
  it.each([
    ['before 2010', '2009-12-31T23:59:59.999Z', true],
    ['at the start of 2010', '2010-01-01T00:00:00.000Z', false],
    ['exactly 10 min ahead', '2024-06-10T08:10:00.000Z', false],
    ['over 10 min ahead', '2024-06-10T08:10:00.001Z', true],
  ])('for an event %s (%s) returns %s', (_title, occurredAt, expected) => {
    expect(isClockInvalid(occurredAt, nowMs)).toBe(expected);
  });
});

describe('clampToPresent', () => {
  it('keeps a past timestamp', () => {
    expect(clampToPresent('2024-06-10T07:59:59.999Z', nowMs)).toBe(
      '2024-06-10T07:59:59.999Z',
    );
  });

  it.each(['2024-06-10T08:00:00.001Z', null, undefined])(
    'returns the present for %s',
    timestamp => {
      expect(clampToPresent(timestamp, nowMs)).toBe(NOW);
    },
  );
});

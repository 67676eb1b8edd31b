import { expect, it } from 'vitest';

import { getRetryDelayMs } from './backoff';

it('doubles the delay from 30 s', () => {
  expect([1, 2, 3, 4, 5].map(getRetryDelayMs)).toEqual([
    30_000, 60_000, 120_000, 240_000, 480_000,
  ]);
});

it.each([6, 20, 5000])(
  'caps the delay at 10 min after %i attempts',
  attemptCount => {
    expect(getRetryDelayMs(attemptCount)).toBe(600_000);
  },
);

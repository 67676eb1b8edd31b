import { expect, it } from 'vitest';

import { formatDuration } from './formatDuration';

it.each([
  [-5, '0 s'],
  [0, '0 s'],
  [59.9, '59 s'],
  [60, '1 min'],
  [90, '1 min 30 s'],
  [3601, '1 h'],
  [7530, '2 h 5 min'],
  [90_000, '1 d 1 h'],
])('formats %d s as "%s"', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

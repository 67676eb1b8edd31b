import { expect, test } from 'vitest';

import { createIdGenerator } from './createIdGenerator';

const NOW_MS = Date.UTC(2027, 0, 7);

const createIds = nowMs =>
  Array.from({ length: 1000 }, createIdGenerator(nowMs));

test('generates ascending ids within and across milliseconds', () => {
  const ids = [...createIds(NOW_MS), ...createIds(NOW_MS + 1)];

  expect(ids).toEqual(ids.toSorted());
});

test('generates distinct ids for two batches of the same millisecond', () => {
  const ids = [...createIds(NOW_MS), ...createIds(NOW_MS)];

  expect(new Set(ids).size).toBe(2000);
});

import { afterEach, expect, test, vi } from 'vitest';

import { setRangeEnd } from './dateRange';

afterEach(() => vi.unstubAllEnvs());

test('covers 00:10 and 23:50 of a day in Auckland, and nothing of the days beside it', () => {
  vi.stubEnv('TZ', 'Pacific/Auckland');
  const day = new Date('2024-06-10T12:00:00+12:00');

  expect(setRangeEnd(setRangeEnd({}, 'from', day), 'to', day)).toEqual({
    from: '2024-06-09T12:00:00.000Z',
    to: '2024-06-10T11:59:59.999Z',
  });
});

test.each([
  [{ to: '2024-06-01T23:59:59.999Z' }, 'from'],
  [{ from: '2024-06-20T00:00:00.000Z' }, 'to'],
])('moves the other end of %j when %s crosses it', (range, end) => {
  vi.stubEnv('TZ', 'UTC');

  expect(setRangeEnd(range, end, new Date('2024-06-10T12:00:00Z'))).toEqual({
    from: '2024-06-10T00:00:00.000Z',
    to: '2024-06-10T23:59:59.999Z',
  });
});

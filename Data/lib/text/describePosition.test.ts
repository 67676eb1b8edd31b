import { expect, test } from 'vitest';

import { describePosition } from './describePosition';

test.each([
  [{ lat: 52.52, lng: 13.405 }, '52.5200° N, 13.4050° E'],
  [{ lat: -33.45, lng: -70.66 }, '33.4500° S, 70.6600° W'],
  [{ lat: 0, lng: 0 }, '0.0000° N, 0.0000° E'],
  [{ lat: null, lng: null }, 'position unknown'],
])('describes %j as %s', (position, expectedText) => {
  expect(describePosition(position)).toBe(expectedText);
});

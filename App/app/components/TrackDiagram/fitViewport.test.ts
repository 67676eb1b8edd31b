import { expect, test } from 'vitest';

import { fitViewport } from './fitViewport';

/** The padded area is x in [28, 328] and y in [64, 200]. */
function fitCoordinates(pathCoordinates, violationCoordinates = []) {
  const toPosition = ([lat, lng]) => ({ lat, lng });
  const path = pathCoordinates.map(toPosition);
  const violations = violationCoordinates.map(toPosition);
  const viewport = fitViewport({
    track: { path, violations },
    width: 356,
    height: 240,
  });
  const points = [...path, ...violations]
    .map(viewport.projectPosition)
    .map(({ x, y }) => `${Math.round(x)},${Math.round(y)}`);
  return { ...viewport, points };
}

test('fits a northbound path to the height, north up', () => {
  expect(
    fitCoordinates([
      [45, 13],
      [46, 13],
    ]).points,
  ).toEqual(['178,200', '178,64']);
});

test('draws a square at 60° N as a square', () => {
  expect(
    fitCoordinates([
      [59.95, 10],
      [60.05, 10.2],
    ]).points,
  ).toEqual(['110,200', '246,64']);
});

test('includes a violation that lies off the path', () => {
  expect(fitCoordinates([[45, 13]], [[45, 14]]).points).toEqual([
    '28,132',
    '328,132',
  ]);
});

test('takes the shorter arc across the antimeridian', () => {
  const { points, region } = fitCoordinates([
    [-17, 179],
    [-17, -177],
  ]);

  expect(points).toEqual(['28,132', '328,132']);
  expect(region.longitude).toBe(-179);
  expect(region.longitudeDelta).toBeCloseTo(4.75);
});

test('centres a single position at 2 m per dp', () => {
  const { points, metersPerDp } = fitCoordinates([[45, 13]]);

  expect(points).toEqual(['178,132']);
  expect(metersPerDp).toBeCloseTo(2);
});

test('returns a valid region for a path from pole to pole', () => {
  const { points, region } = fitCoordinates([
    [-90, 0],
    [90, 0],
  ]);

  expect(points).toEqual(['178,200', '178,64']);
  expect(region.latitudeDelta).toBeLessThan(180);
  expect(region.longitudeDelta).toBe(359);
});

import { expect, test } from 'vitest';

import { scheduleUploads } from './scheduleUploads';

function getDueIds(kindsById, sendingIds = []) {
  const uploads = Object.entries(kindsById).map(([id, kind]) => ({
    id,
    kind,
    tag: { deviceId: id },
    nextAttemptAtMs: 0,
  }));
  return scheduleUploads(uploads, sendingIds, 1).dueUploads.map(({ id }) => id);
}

test('sightings in flight do not count against the concurrency limit', () => {
  const kindsById = {
    a: 'sightings',
    b: 'events',
    c: 'events',
    d: 'events',
    e: 'events',
  };

  expect(getDueIds(kindsById, ['a'])).toEqual(['b', 'c', 'd', 'e']);
});

test('sends one batch of sightings at a time', () => {
  expect(getDueIds({ a: 'sightings', b: 'sightings' })).toEqual(['a']);
});

test('sightings wait for an earlier registration', () => {
  expect(getDueIds({ a: 'registration', b: 'sightings' })).toEqual(['a']);
});

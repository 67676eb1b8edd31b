import { expect, test } from 'vitest';

import { scheduleUploads } from './scheduleUploads';

function getDueIds(kindsById, sendingIds = [], overridesById = {}) {
  const uploads = Object.entries(kindsById).map(([id, kind]) => ({
    id,
    kind,
    tag: { deviceId: id },
    summary: { conditionEvent: null },
    attempts: 0,
    nextAttemptAtMs: 0,
    ...overridesById[id],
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

test('a tag with a queued violation goes first, with its oldest upload', () => {
  const summary = { conditionEvent: { isViolation: true } };
  const overridesById = { c: { tag: { deviceId: 'b' }, summary } };

  expect(
    getDueIds({ a: 'events', b: 'edit', c: 'events' }, [], overridesById),
  ).toEqual(['b', 'a']);
});

test('a first attempt goes before a retry', () => {
  expect(
    getDueIds({ a: 'edit', b: 'edit' }, [], { a: { attempts: 3 } }),
  ).toEqual(['b', 'a']);
});

test("a requeued upload waits for its tag's upload in flight", () => {
  expect(
    getDueIds({ a: 'edit', b: 'edit' }, ['b'], {
      b: { tag: { deviceId: 'a' } },
    }),
  ).toEqual([]);
});

test('an upload whose wait exceeds its backoff is due', () => {
  expect(
    getDueIds({ a: 'edit' }, [], {
      a: { attempts: 1, nextAttemptAtMs: 40_000 },
    }),
  ).toEqual(['a']);
});

test("a photo in flight delays neither its tag's events nor those of three others", () => {
  const kindsById = {
    a: 'photo',
    b: 'events',
    c: 'events',
    d: 'events',
    e: 'events',
  };

  expect(
    getDueIds(kindsById, ['a'], { b: { tag: { deviceId: 'a' } } }),
  ).toEqual(['b', 'c', 'd', 'e']);
});

test('events go before an older photo', () => {
  expect(getDueIds({ a: 'photo', b: 'events' })).toEqual(['b']);
});

test("a photo waits for its own tag's registration only", () => {
  const overridesById = {
    a: { attempts: 1, nextAttemptAtMs: 1000 },
    b: { tag: { deviceId: 'a' } },
  };

  expect(
    getDueIds({ a: 'registration', b: 'photo', c: 'photo' }, [], overridesById),
  ).toEqual(['c']);
});

test('a photo deletion waits for the photo in flight', () => {
  expect(getDueIds({ a: 'photo', b: 'photoDeletion' }, ['a'])).toEqual([]);
});

test('a photo deletion goes before an older photo', () => {
  expect(getDueIds({ a: 'photo', b: 'photoDeletion' })).toEqual(['b']);
});

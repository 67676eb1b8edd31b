import { afterAll, beforeEach, expect, test } from 'vitest';

import {
  buildEvent,
  getAllItems,
  registerTag,
  signInAsNewManager,
  uploadEvents,
} from '../../../../../test/support/server/apiFixtures';
import { startTestServer } from '../../../../../test/support/server/startTestServer';

const server = await startTestServer();
afterAll(server.stop);

let manager;
let tag;
beforeEach(async () => {
  manager = await signInAsNewManager(server);
  tag = await registerTag(manager);
});

const getEvents = () => getAllItems(manager, `/tags/${tag.id}/events`);

function buildEvents(eventCount) {
  return Array.from({ length: eventCount }, (_, index) =>
    buildEvent(index + 1, 5),
  );
}

test("returns the tag's condition after a violation", async () => {
  const response = await uploadEvents(manager, tag, [buildEvent(1, 9.2)]);

  expect(response.tag.condition).toBe('violation');
});

test('stores a violation with its thresholds and its reader', async () => {
  await uploadEvents(manager, tag, [buildEvent(1, 9.2)]);

  expect(await getEvents()).toMatchObject([
    {
      value: 9.2,
      thresholdMin: 2,
      thresholdMax: 8,
      isViolation: true,
      occurredAt: '2024-06-10T08:01:00.000Z',
      readBy: manager.user.id,
      forwarded: false,
    },
  ]);
});

test('skips events whose tagSeq is already stored', async () => {
  await uploadEvents(manager, tag, buildEvents(3));

  const response = await uploadEvents(manager, tag, buildEvents(5));

  expect(response).toMatchObject({
    insertedCount: 2,
    duplicateCount: 3,
    tag: { storedSeqRanges: [[1, 5]], revision: 2 },
  });
});

test('keeps the first of two events with one tagSeq in a batch', async () => {
  const response = await uploadEvents(manager, tag, [
    buildEvent(1, 5),
    buildEvent(1, 20),
  ]);

  expect(response).toMatchObject({
    insertedCount: 1,
    duplicateCount: 1,
    tag: { condition: 'ok' },
  });
});

test('stores each event once when two phones upload in parallel', async () => {
  const events = buildEvents(1000);

  await Promise.all([
    uploadEvents(manager, tag, events),
    uploadEvents(manager, tag, events),
  ]);

  expect(await getEvents()).toHaveLength(1000);
});

test('rejects an invalid event and stores the rest', async () => {
  const response = await uploadEvents(manager, tag, [
    buildEvent(1, 5),
    buildEvent(2, 'warm'),
    buildEvent(3, 5),
  ]);

  expect(response).toMatchObject({
    insertedCount: 2,
    rejected: [{ index: 1 }],
  });
});

test('accepts an empty batch', async () => {
  const response = await uploadEvents(manager, tag, []);

  expect(response).toMatchObject({
    insertedCount: 0,
    tag: { condition: 'unknown' },
  });
});

test('does not evaluate a duplicate against newer thresholds', async () => {
  await uploadEvents(manager, tag, buildEvents(1));
  await manager.patch(`/tags/${tag.id}`, {
    thresholds: { tempC: { enabled: true, max: -18 } },
  });

  const response = await uploadEvents(manager, tag, buildEvents(1));

  expect(response.tag.condition).toBe('ok');
});

test('stores a tagSeq again in the next sequenceEpoch', async () => {
  await uploadEvents(manager, tag, buildEvents(3));

  const response = await manager.post(`/tags/${tag.id}/events`, {
    sequenceEpoch: 1,
    events: buildEvents(2),
  });

  expect(response).toMatchObject({
    insertedCount: 2,
    tag: { sequenceEpoch: 1, storedSeqRanges: [[1, 2]] },
  });
});

test('moves the tag to the position of its latest event that has one', async () => {
  const response = await uploadEvents(manager, tag, [
    buildEvent(2, 5, { lat: 0, lng: 0 }),
    buildEvent(1, 5, { lat: 52, lng: 13 }),
    buildEvent(3, 5),
  ]);

  expect(response.tag).toMatchObject({
    lastLat: 0,
    lastLng: 0,
    lastPositionAt: '2024-06-10T08:02:00.000Z',
  });
});

test('pages through the events of all sensors, newest first', async () => {
  const sensors = ['tempC', 'shockG', 'shockG', 'tempC', 'lightLux'];
  await uploadEvents(
    manager,
    tag,
    sensors.map((sensor, index) => buildEvent(index, 5, { sensor })),
  );

  const events = await getAllItems(manager, `/tags/${tag.id}/events`, 2);

  expect(events.map(event => event.tagSeq)).toEqual([4, 3, 2, 1, 0]);
});

test('filters events by sensor', async () => {
  await uploadEvents(manager, tag, [
    buildEvent(1, 3, { sensor: 'shockG' }),
    buildEvent(2, 5),
  ]);

  const page = await manager.get(`/tags/${tag.id}/events?sensor=shockG`);

  expect(page.items).toMatchObject([{ tagSeq: 1 }]);
});

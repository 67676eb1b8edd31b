import { randomUUID } from 'node:crypto';

import { afterAll, beforeEach, expect, test } from 'vitest';

import {
  buildEvent,
  getAllItems,
  getTimeAfterSetup,
  registerTag,
  signInAsNewManager,
  uploadEvents,
} from '../../../../../test/support/server/apiFixtures';
import { startTestServer } from '../../../../../test/support/server/startTestServer';

const POSITION = { lat: 52, lng: 0, accuracyM: 10 };

const server = await startTestServer();
afterAll(server.stop);

let manager;
let tag;
beforeEach(async () => {
  manager = await signInAsNewManager(server);
  tag = await registerTag(manager);
});

function uploadSightings(
  minute,
  { tags = [tag], batteryPct = 70, ...overrides } = {},
) {
  return manager.post('/sightings', {
    id: randomUUID(),
    seenAt: getTimeAfterSetup(minute),
    position: POSITION,
    sightings: tags.map(({ id }) => ({ tagId: id, batteryPct })),
    ...overrides,
  });
}

const getTag = () => manager.get(`/tags/${tag.id}`);

test('stores lastSeenAt and battery without a position', async () => {
  await uploadSightings(5, { position: null });

  expect(await getTag()).toMatchObject({
    lastSeenAt: '2024-06-10T08:05:00.000Z',
    batteryPct: 70,
    lastLat: null,
    revision: 1,
  });
});

test('stores the fixes of a retried batch once', async () => {
  const id = randomUUID();
  await uploadSightings(5, { id });

  expect(await uploadSightings(5, { id })).toMatchObject({
    insertedFixCount: 0,
  });
});

test("skips another organisation's tag and stores the rest", async () => {
  const otherTag = await registerTag(await signInAsNewManager(server));

  const response = await uploadSightings(5, { tags: [otherTag, tag] });

  expect(response).toEqual({
    insertedFixCount: 1,
    unknownTagIds: [otherTag.id],
  });
});

test('accepts a batch whose tags are all unknown', async () => {
  const response = await uploadSightings(5, { tags: [{ id: randomUUID() }] });

  expect(response.insertedFixCount).toBe(0);
});

test('a late batch moves nothing backwards', async () => {
  await uploadSightings(10);

  await uploadSightings(5, {
    batteryPct: 75,
    position: { ...POSITION, lat: 48 },
  });

  expect(await getTag()).toMatchObject({
    lastSeenAt: '2024-06-10T08:10:00.000Z',
    batteryPct: 70,
    lastLat: 52,
    lastLng: 0,
  });
});

test('stores a battery value that is older than the last fix', async () => {
  const fixes = [{ ...POSITION, recordedAt: getTimeAfterSetup(10) }];
  await manager.post(`/tags/${tag.id}/fixes`, { fixes });

  await uploadSightings(5);

  expect(await getTag()).toMatchObject({ batteryPct: 70 });
});

test("stores a read-out's firmware that is older than the last sighting", async () => {
  await uploadSightings(10);

  await manager.patch(`/tags/${tag.id}`, {
    firmware: '2.5.0',
    lastSeenAt: getTimeAfterSetup(5),
  });

  expect(await getTag()).toMatchObject({ firmware: '2.5.0' });
});

test('records the condition change that a low battery causes', async () => {
  await uploadEvents(manager, tag, [buildEvent(1, 5)]);

  await uploadSightings(5, { batteryPct: 19 });

  expect(await getAllItems(manager, `/tags/${tag.id}/timeline`)).toContainEqual(
    expect.objectContaining({ previousCondition: 'ok', condition: 'warning' }),
  );
});

test('batches in opposite tag order and ingest run concurrently', async () => {
  const tags = await Promise.all(
    Array.from({ length: 12 }, () => registerTag(manager)),
  );

  const insertedCounts = await Promise.all(
    tags.map(async (eventTag, index) => {
      const [sightings, events] = await Promise.all([
        uploadSightings(index, { tags: index % 2 ? tags : tags.toReversed() }),
        uploadEvents(manager, eventTag, [buildEvent(1, 9.2)]),
      ]);
      return [sightings.insertedFixCount, events.insertedCount];
    }),
  );

  expect(insertedCounts).toEqual(Array(12).fill([12, 1]));
});

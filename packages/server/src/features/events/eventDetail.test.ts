import { afterAll, beforeEach, expect, test } from 'vitest';

import {
  buildEvent,
  getTimeAfterSetup,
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
  tag = await registerTag(manager, { name: 'Vaccines' });
});

function getDetail({ sensor, tagSeq, occurredAt }) {
  const query = new URLSearchParams({ sensor, tagSeq, occurredAt });
  return manager.get(`/tags/${tag.id}/events/detail?${query}`);
}

async function getChartPoints(fromMinute, toMinute) {
  const query = new URLSearchParams({
    sensor: 'tempC',
    from: getTimeAfterSetup(fromMinute),
    to: getTimeAfterSetup(toMinute),
  });
  return (await manager.get(`/tags/${tag.id}/chart?${query}`)).points;
}

test('returns a violation with its reader and its incident', async () => {
  await uploadEvents(manager, tag, [
    buildEvent(1, 20),
    buildEvent(60, 9),
    buildEvent(61, 12),
  ]);

  expect(await getDetail(buildEvent(60, 9))).toMatchObject({
    event: { value: 9 },
    tagName: 'Vaccines',
    readByEmail: manager.user.email,
    incident: {
      isOpen: true,
      acknowledgement: null,
      worstEvent: { value: 12 },
    },
  });
});

test('an event within its thresholds has no incident', async () => {
  await uploadEvents(manager, tag, [
    buildEvent(1, 9),
    buildEvent(2, 5),
    buildEvent(3, 9),
  ]);

  expect((await getDetail(buildEvent(2, 5))).incident).toBeNull();
});

test('finds the incident of a violation with an invalid clock', async () => {
  const event = buildEvent(1, 9, { occurredAt: '1970-01-01T00:01:00.000Z' });

  await uploadEvents(manager, tag, [event]);

  expect((await getDetail(event)).incident.highestValue).toBe(9);
});

test('answers 404 for an event that is not stored', async () => {
  await expect(getDetail(buildEvent(1, 9))).rejects.toMatchObject({
    status: 404,
  });
});

test("lists an incident's alerts by occurrence, newest first", async () => {
  await uploadEvents(manager, tag, [buildEvent(30, 9), buildEvent(200, 9)]);
  await uploadEvents(manager, tag, [buildEvent(20, 9)]);
  await uploadEvents(manager, tag, [buildEvent(10, 9)]);
  const { incident } = await getDetail(buildEvent(10, 9));

  const { items } = await manager.get(`/alerts?incidentId=${incident.id}`);

  expect(items).toMatchObject([
    { occurredAt: '2024-06-10T08:30:00.000Z' },
    { occurredAt: '2024-06-10T08:10:00.000Z' },
  ]);
});

test("charts the sensor's events in the range, both ends included", async () => {
  await uploadEvents(manager, tag, [
    buildEvent(1, 3),
    buildEvent(2, 4),
    buildEvent(3, 50, { sensor: 'humidityPct' }),
    buildEvent(4, 6),
    buildEvent(5, 7),
  ]);

  expect(await getChartPoints(2, 4)).toEqual([
    { occurredAt: '2024-06-10T08:02:00.000Z', value: 4 },
    { occurredAt: '2024-06-10T08:04:00.000Z', value: 6 },
  ]);
});

test('a downsampled chart keeps both peaks, in time order', async () => {
  const peaks = { 501: 9.2, 502: -1.5 };
  await uploadEvents(
    manager,
    tag,
    Array.from({ length: 1000 }, (_, index) =>
      buildEvent(index, peaks[index] ?? 5),
    ),
  );

  const points = await getChartPoints(0, 100_000);

  expect(points).toHaveLength(400);
  expect(points.filter(({ value }) => value !== 5)).toEqual([
    { occurredAt: '2024-06-10T16:21:00.000Z', value: 9.2 },
    { occurredAt: '2024-06-10T16:22:00.000Z', value: -1.5 },
  ]);
});

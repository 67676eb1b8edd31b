import { afterAll, expect, test } from 'vitest';

import { MAX_BATCH_SIZE, splitIntoChunks } from '@haulfinch/data';

import {
  buildEvent,
  buildFix,
  registerTag,
  signInAsNewManager,
  uploadEvents,
  uploadFixes,
} from '../../../../../test/support/server/apiFixtures';
import { startTestServer } from '../../../../../test/support/server/startTestServer';

const MINUTES_PER_YEAR = 525_600;

const server = await startTestServer();
afterAll(server.stop);

/** Latitudes 0…29.99. */
const TRIP_FIXES = Array.from({ length: 3000 }, (_, index) =>
  buildFix(index, index / 100),
);

async function getPathLatitudes(fixes) {
  const manager = await signInAsNewManager(server);
  const tag = await registerTag(manager);
  // The ids determine the sample.
  const fixesWithIds = fixes.map((fix, index) => ({
    ...fix,
    id: `00000000-0000-7000-8000-${String(index).padStart(12, '0')}`,
  }));
  for (const batch of splitIntoChunks(fixesWithIds, MAX_BATCH_SIZE))
    await uploadFixes(manager, tag, batch);
  const { path } = await manager.get(`/tags/${tag.id}/track`);
  return path.map(({ lat }) => lat);
}

test('keeps both ends of a sampled path', async () => {
  const latitudes = await getPathLatitudes(TRIP_FIXES);

  expect([latitudes[0], latitudes.at(-1)]).toEqual([0, 29.99]);
});

test('samples every part of a long trip, in order', async () => {
  const latitudes = await getPathLatitudes(TRIP_FIXES);

  const steps = latitudes.slice(1).map((lat, index) => lat - latitudes[index]);
  expect(Math.min(...steps)).toBeGreaterThan(0);
  expect(Math.max(...steps)).toBeLessThan(0.3);
});

test('keeps the detail of a trip when one fix follows a year later', async () => {
  const latitudes = await getPathLatitudes([
    ...TRIP_FIXES,
    buildFix(MINUTES_PER_YEAR, 60),
  ]);

  expect(latitudes.filter(lat => lat < 30)).toHaveLength(499);
});

test('keeps the position of each short read-out after a long one', async () => {
  const manager = await signInAsNewManager(server);
  const tag = await registerTag(manager);
  const latitudes = [...Array(3000).fill(50), 51, 52, 53, 54, 55];
  const events = latitudes.map((lat, index) => ({
    ...buildEvent(index + 1, 5),
    lat,
    lng: 8,
  }));
  for (const batch of splitIntoChunks(events, MAX_BATCH_SIZE))
    await uploadEvents(manager, tag, batch);

  const { path } = await manager.get(`/tags/${tag.id}/track`);

  expect(path.map(({ lat }) => lat)).toEqual([50, 51, 52, 53, 54, 55]);
});

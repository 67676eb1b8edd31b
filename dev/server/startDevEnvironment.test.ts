import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterEach, beforeEach, expect, test } from 'vitest';

import { isTagDelayed } from '@haulfinch/data';
import { createDatabase } from '@haulfinch/server';

import { createTestDatabase } from '../../test/support/server/createTestDatabase';
import { createControlApi } from '../preview/controlApi';
import { describeListenError } from './consoleMessages';
import { startDevEnvironment } from './startDevEnvironment';

const UNCONFIGURED_DEVICE_ID = 'C47A1E4A77B2';

let temporaryDirectory;
let testDatabase;
let environment;

function startEnvironment(previewPort = 0) {
  return startDevEnvironment({
    databaseUrl: testDatabase.url,
    photoDirectory: path.join(temporaryDirectory, 'photos'),
    host: '127.0.0.1',
    apiPort: 0,
    previewPort,
    // No page is loaded, so Vite needs no dependency bundle.
    viteOverrides: {
      cacheDir: path.join(temporaryDirectory, 'vite'),
      optimizeDeps: { noDiscovery: true },
    },
  });
}

beforeEach(async () => {
  temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'haulfinch-dev-'));
  testDatabase = await createTestDatabase();
  environment = await startEnvironment();
});

afterEach(async () => {
  await environment?.close();
  await testDatabase.drop();
  await rm(temporaryDirectory, { recursive: true, force: true });
});

async function loadTags() {
  const database = createDatabase(testDatabase.url);
  const tags = await database.selectFrom('tags').selectAll().execute();
  await database.destroy();
  return tags;
}

test('seeds one delayed tag', async () => {
  const tags = await loadTags();

  expect(tags.filter(tag => isTagDelayed(tag, Date.now()))).toMatchObject([
    { name: 'Ice cream, Basel depot' },
  ]);
});

test('seeds one delivered tag', async () => {
  const tags = await loadTags();

  expect(tags.filter(tag => tag.deliveredAt)).toMatchObject([
    { name: 'Server racks, Frankfurt' },
  ]);
});

test('seeds tags in the conditions that the README lists', async () => {
  const tags = await loadTags();

  expect(
    Object.fromEntries(tags.map(tag => [tag.name, tag.condition])),
  ).toEqual({
    'Vaccines pallet 7': 'violation',
    'Ultrasound scanner crate': 'violation',
    'Strawberries, rear door': 'warning',
    'Salmon fillets, trailer 12': 'warning',
    'Insulin, Milan hospital': 'ok',
    'Tulips, trolley 3': 'ok',
    'Ice cream, Basel depot': 'ok',
    'Server racks, Frankfurt': 'ok',
  });
});

test('seeds the older of two incidents as acknowledged', async () => {
  const database = createDatabase(testDatabase.url);

  const incidents = await database
    .selectFrom('incidents')
    .selectAll()
    .orderBy('startedAt')
    .execute();
  await database.destroy();

  expect(incidents).toMatchObject([
    { sensor: 'shockG', isOpen: false },
    { sensor: 'tempC', isOpen: true },
  ]);
});

test('keeps the fake tags unchanged across a restart', async () => {
  const controlApi = createControlApi(environment.previewUrl);
  await controlApi.logEvent(UNCONFIGURED_DEVICE_ID, {
    sensor: 'tempC',
    value: 9.2,
  });
  const expectedTags = await controlApi.getTags();

  await environment.close();
  environment = await startEnvironment();

  const tags = await createControlApi(environment.previewUrl).getTags();
  expect(new Set(tags)).toEqual(new Set(expectedTags));
});

test('stores each of several events that are logged concurrently', async () => {
  const controlApi = createControlApi(environment.previewUrl);

  await Promise.all(
    [4, 5, 6].map(value =>
      controlApi.logEvent(UNCONFIGURED_DEVICE_ID, { sensor: 'tempC', value }),
    ),
  );

  const tags = await controlApi.getTags();
  const { events } = tags.find(tag => tag.deviceId === UNCONFIGURED_DEVICE_ID);
  expect(events.map(event => event.seq)).toEqual([1, 2, 3]);
});

test('names PREVIEW_PORT when that port is in use', async () => {
  const port = Number(new URL(environment.previewUrl).port);

  const message = await startEnvironment(port).catch(error =>
    describeListenError(error, { PREVIEW_PORT: port }),
  );

  expect(message).toBe(
    `Port ${port} is in use: stop the other process, or set PREVIEW_PORT.`,
  );
});

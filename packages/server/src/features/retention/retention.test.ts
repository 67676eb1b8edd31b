import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { afterAll, beforeEach, expect, test, vi } from 'vitest';

import {
  buildEvent,
  buildFix,
  registerTag,
  signInAsNewManager,
  uploadEvents,
  uploadFixes,
} from '../../../../../test/support/server/apiFixtures';
import { uploadPhoto } from '../../../../../test/support/server/photoFixtures';
import { registerPushSocket } from '../../../../../test/support/server/registerPushSocket';
import { startTestServer } from '../../../../../test/support/server/startTestServer';
import { purgeExpiredData } from './purgeExpiredData';

const server = await startTestServer();
afterAll(server.stop);
const { pool } = server.database;
const { photoDirectory } = server.config;

let manager;
let tag;
let photo;
beforeEach(async () => {
  manager = await signInAsNewManager(server);
  await registerPushSocket(server.serverUrl, manager);
  tag = await registerTag(manager);
  await uploadEvents(manager, tag, [buildEvent(1, 9)]);
  await uploadFixes(manager, tag, [buildFix(1, 52)]);
  photo = await uploadPhoto(manager, tag);
});

const runPurge = () => purgeExpiredData(server.database, photoDirectory);
const listPhotoFiles = () => readdir(path.join(photoDirectory, tag.orgId));

function setAge(table, column, dayCount) {
  return pool.query(
    `UPDATE ${table} SET ${column} = now() - $1 * interval '1 day' WHERE org_id = $2`,
    [dayCount, tag.orgId],
  );
}

async function countRows(table) {
  const { rowCount } = await pool.query(
    `SELECT FROM ${table} WHERE org_id = $1`,
    [tag.orgId],
  );
  return rowCount;
}

test('deletes a tag removed 91 days ago from every table with a tag_id', async () => {
  await setAge('tags', 'removed_at', 91);
  const { rows } = await pool.query(
    "SELECT table_name FROM information_schema.columns WHERE column_name = 'tag_id'",
  );

  await runPurge();

  for (const table of ['tags', ...rows.map(row => row.table_name)])
    expect(await countRows(table), table).toBe(0);
});

test.each([
  [89, 2],
  [91, 0],
])(
  '%i days after the removal, %i photo files remain',
  async (dayCount, fileCount) => {
    await setAge('tags', 'removed_at', dayCount);

    await runPurge();

    expect(await listPhotoFiles()).toHaveLength(fileCount);
  },
);

test('concurrent purges finish a history of several batches in further jobs', async () => {
  await pool.query(
    `INSERT INTO fixes
     SELECT gen_random_uuid(), org_id, tag_id, lat, lng, accuracy_m, recorded_at, reported_by
     FROM fixes, generate_series(1, 16000) WHERE tag_id = $1`,
    [tag.id],
  );
  await setAge('tags', 'removed_at', 91);

  await Promise.all([runPurge(), runPurge()]);

  await vi.waitFor(async () => expect(await countRows('tags')).toBe(0), 20_000);
});

test.each([
  ['sessions', 'last_used_at', 89, 1],
  ['sessions', 'last_used_at', 91, 0],
  ['photo_tombstones', 'deleted_at', 89, 1],
  ['photo_tombstones', 'deleted_at', 91, 0],
  ['alert_deliveries', 'received_at', null, 1],
  ['alert_deliveries', 'received_at', 29, 1],
  ['alert_deliveries', 'received_at', 31, 0],
])(
  '%s with %s %s days ago keeps %i rows',
  async (table, column, dayCount, rowCount) => {
    await manager.delete(`/photos/${photo.id}`);
    await setAge(table, column, dayCount);

    await runPurge();

    expect(await countRows(table)).toBe(rowCount);
  },
);

test.each([
  ['sign_in_codes', "expires_at = '2024-01-01'"],
  ['rate_limits', 'expire = 0'],
])('deletes expired %s', async (table, assignment) => {
  await manager.post('/auth/code', { email: 'unknown@test.example' });
  await pool.query(`UPDATE ${table} SET ${assignment}`);

  await runPurge();

  expect((await pool.query(`SELECT FROM ${table}`)).rowCount).toBe(0);
});

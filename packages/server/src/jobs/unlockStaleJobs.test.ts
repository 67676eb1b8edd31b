import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../../../test/support/server/startTestServer';
import { unlockStaleJobs } from './unlockStaleJobs';

const { database, stop } = await startTestServer();
afterAll(stop);

test.each([
  ['9 minutes', 1],
  ['11 minutes', 0],
])('after %s, a worker holds %i locks', async (lockAge, lockCount) => {
  const name = `locked for ${lockAge}`;
  await database.pool.query(
    "SELECT graphile_worker.add_job('unhandledTask', job_key => $1)",
    [name],
  );
  await database.pool.query(
    `UPDATE graphile_worker._private_jobs
     SET locked_by = $1, locked_at = now() - $2::interval WHERE key = $1`,
    [name, lockAge],
  );

  await unlockStaleJobs(database);

  const { rowCount } = await database.pool.query(
    'SELECT FROM graphile_worker.jobs WHERE locked_by = $1',
    [name],
  );
  expect(rowCount).toBe(lockCount);
});

test('the server schedules its recurring jobs', async () => {
  const getCrontabs = () =>
    database.pool.query(
      'SELECT identifier FROM graphile_worker._private_known_crontabs ORDER BY 1',
    );

  await expect.poll(getCrontabs, { timeout: 20_000 }).toMatchObject({
    rows: [
      { identifier: 'purgeExpiredData' },
      { identifier: 'unlockStaleJobs' },
    ],
  });
});

import { sql } from 'kysely';
import { vi } from 'vitest';

import type { Database } from '@haulfinch/server';

const JOB_TIMEOUT_MS = 20_000;

/** The ids of the organisation's `task` jobs that are due within `withinMs`. */
async function getJobIds(
  database: Database,
  orgId: string,
  task: string,
  withinMs: number,
) {
  const { rows } = await sql<{ id: number }>`
    SELECT id FROM graphile_worker.jobs
    JOIN graphile_worker._private_jobs USING (id, run_at)
    WHERE task_identifier = ${task} AND payload ->> 'orgId' = ${orgId}
      AND run_at <= now() + ${withinMs} * interval '1 millisecond'
  `.execute(database);
  return rows.map(row => row.id);
}

/**
 * Makes the organisation's `task` jobs of the next `withinMs` due, and waits
 * until the server has completed them.
 */
export async function runJobs(
  database: Database,
  orgId: string,
  task: string,
  withinMs = 0,
): Promise<void> {
  const jobIds = await getJobIds(database, orgId, task, withinMs);
  await sql`
    SELECT FROM graphile_worker.reschedule_jobs(${jobIds}, run_at => now())
  `.execute(database);
  await vi.waitUntil(async () => {
    const { rows } = await sql`
      SELECT id FROM graphile_worker.jobs WHERE id = any(${jobIds})
    `.execute(database);
    return rows.length === 0;
  }, JOB_TIMEOUT_MS);
}

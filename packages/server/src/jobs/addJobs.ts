import { sql } from 'kysely';

import { toTimestamp } from '@haulfinch/data';

import type { Queryable } from '../database/createDatabase';
import type { Job } from './types';

/** One statement. In a transaction, the jobs exist only once it commits. */
export async function addJobs(
  database: Queryable,
  jobs: readonly Job[],
): Promise<void> {
  const specs = jobs.map(({ task, payload, delayMs, key }) => ({
    identifier: task,
    payload,
    run_at: delayMs ? toTimestamp(Date.now() + delayMs) : null,
    job_key: key,
  }));
  await sql`
    SELECT FROM graphile_worker.add_jobs(ARRAY(
      SELECT json_populate_recordset(
        NULL::graphile_worker.job_spec, ${JSON.stringify(specs)}
      )
    ))`.execute(database);
}

import { sql } from 'kysely';

import type { Queryable } from '../database/createDatabase';

/** Far longer than any job runs: the slowest ends at the SMTP timeouts. */
const LOCK_TIMEOUT = '10 minutes';

/** Releases the jobs of dead processes, which graphile-worker does after 4 h. */
export async function unlockStaleJobs(database: Queryable): Promise<void> {
  await sql`
    SELECT graphile_worker.force_unlock_workers(ARRAY(
      SELECT DISTINCT locked_by FROM graphile_worker.jobs
      WHERE locked_at < now() - ${LOCK_TIMEOUT}::interval
    ))`.execute(database);
}

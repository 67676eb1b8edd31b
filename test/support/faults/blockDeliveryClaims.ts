import type { Database } from '@haulfinch/server';

import { waitUntil } from '../waitUntil';

const BLOCK_UPDATES = `
  SELECT pg_advisory_lock(1);
  CREATE FUNCTION wait_for_lock() RETURNS trigger LANGUAGE plpgsql AS
    'BEGIN PERFORM pg_advisory_xact_lock_shared(1); RETURN NEW; END';
  CREATE TRIGGER wait_for_lock BEFORE UPDATE ON alert_deliveries
    FOR EACH ROW EXECUTE FUNCTION wait_for_lock()`;

const SELECT_BLOCKED_BACKENDS = `
  SELECT pid FROM pg_stat_activity
  WHERE datname = current_database()
    AND pg_backend_pid() = ANY (pg_blocking_pids(pid))`;

/**
 * A server updates a delivery's row before it sends it. Blocking that update
 * suspends the server after the upload's commit and before the send.
 */
export async function blockDeliveryClaims(database: Database) {
  const client = await database.pool.connect();
  await client.query(BLOCK_UPDATES);

  return {
    waitForBlockedClaim: () =>
      waitUntil(
        async () => (await client.query(SELECT_BLOCKED_BACKENDS)).rowCount,
      ),
    async release() {
      await client.query('SELECT pg_advisory_unlock(1)');
      await client.query('DROP FUNCTION wait_for_lock CASCADE');
      client.release();
    },
  };
}

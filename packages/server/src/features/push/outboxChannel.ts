import { sql } from 'kysely';

import type { Queryable } from '../../database/createDatabase';

export const OUTBOX_CHANNEL = 'outbox';

/**
 * Tells every server process that the organisation's deliveries or push devices
 * have changed. In a transaction, PostgreSQL notifies on commit.
 */
export async function notifyOutbox(
  database: Queryable,
  orgId: string,
): Promise<void> {
  await sql`SELECT pg_notify(${OUTBOX_CHANNEL}, ${orgId})`.execute(database);
}

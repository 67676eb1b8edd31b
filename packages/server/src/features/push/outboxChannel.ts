import { sql } from 'kysely';

import type { Tag } from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';

/** Reaches every server process. In a transaction, PostgreSQL notifies on commit. */
export const OUTBOX_CHANNEL = 'outbox';

const PAYLOAD_SEPARATOR = ':';

/** Announces that the organisation's deliveries or push devices have changed. */
export function notifyOutbox(
  database: Queryable,
  orgId: string,
): Promise<void> {
  return publishPayload(database, orgId);
}

export function notifyAcknowledgement(
  database: Queryable,
  { orgId, deviceId }: Tag,
): Promise<void> {
  return publishPayload(database, [orgId, deviceId].join(PAYLOAD_SEPARATOR));
}

export function parseOutboxPayload(payload: string) {
  const [orgId = '', acknowledgedDeviceId] = payload.split(PAYLOAD_SEPARATOR);
  return { orgId, acknowledgedDeviceId };
}

async function publishPayload(database: Queryable, payload: string) {
  await sql`SELECT pg_notify(${OUTBOX_CHANNEL}, ${payload})`.execute(database);
}

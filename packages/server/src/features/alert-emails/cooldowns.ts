import { sql } from 'kysely';
import { v7 as createId } from 'uuid';

import { MINUTE_MS, type Timestamp, toTimestamp } from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import { addJobs } from '../../jobs/addJobs';

const COOLDOWN_MS = 5 * MINUTE_MS;

export interface Recipient {
  orgId: string;
  userId: string;
}

/**
 * Reserves the recipient's one e-mail of the next 5 min. Returns the cooldown's
 * id, or null if another is running.
 */
export function startCooldown(
  database: Queryable,
  recipient: Recipient,
): Promise<string | null> {
  const cooldown = {
    id: createId(),
    expiresAt: toTimestamp(Date.now() + COOLDOWN_MS),
  };
  return database.transaction().execute(async transaction => {
    const storedCooldown = await transaction
      .insertInto('alertEmailCooldowns')
      .values({ ...recipient, ...cooldown })
      .onConflict(conflict =>
        conflict
          .column('userId')
          .doUpdateSet(cooldown)
          .where('alertEmailCooldowns.expiresAt', '<=', sql<Timestamp>`now()`),
      )
      .returning('id')
      .executeTakeFirst();
    if (!storedCooldown) return null;
    await scheduleCooldownEnd(transaction, recipient, cooldown.id, COOLDOWN_MS);
    return cooldown.id;
  });
}

/** Adds or moves the job that ends the cooldown and sends what is then pending. */
export function scheduleCooldownEnd(
  database: Queryable,
  recipient: Recipient,
  cooldownId: string,
  delayMs: number,
): Promise<void> {
  return addJobs(database, [
    {
      task: 'sendAlertEmail',
      payload: { ...recipient, cooldownId },
      delayMs,
      key: `cooldown:${cooldownId}`,
    },
  ]);
}

export async function endCooldown(
  database: Queryable,
  recipient: Recipient,
  cooldownId: string,
): Promise<void> {
  await database
    .deleteFrom('alertEmailCooldowns')
    .where(({ and }) => and({ ...recipient, id: cooldownId }))
    .execute();
}

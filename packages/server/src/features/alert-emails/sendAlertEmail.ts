import type { FastifyBaseLogger } from 'fastify';

import { isAlertRecipient, SECOND_MS } from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import type { JobPayload } from '../../jobs/types';
import type { Mailer } from '../../mail/Mailer';
import {
  endCooldown,
  type Recipient,
  scheduleCooldownEnd,
  startCooldown,
} from './cooldowns';
import { createAlertMail } from './createAlertMail';
import { claimDigest, hasPendingEntries } from './digest';

const RETRY_DELAY_MS = 30 * SECOND_MS;
const MIN_SMTP_REFUSAL_CODE = 500;

interface EmailServices {
  database: Queryable;
  mailer: Mailer;
  logger: FastifyBaseLogger;
}

/** Sends the manager's pending entries as one e-mail, unless a cooldown runs. */
export async function sendAlertEmail(
  { database, mailer, logger }: EmailServices,
  { cooldownId, ...recipient }: JobPayload<'sendAlertEmail'>,
): Promise<void> {
  if (cooldownId) await endCooldown(database, recipient, cooldownId);
  if (!(await hasPendingEntries(database, recipient))) return;

  // Committed before the send, so its job is also the retry after a crash. The
  // job of a killed process stays locked until `unlockStaleJobs` runs.
  const nextCooldownId = await startCooldown(database, recipient);
  if (!nextCooldownId) return;

  await sendDigest(database, mailer, recipient).catch(
    async (error: { code?: string; responseCode?: number }) => {
      // The error's message can quote the recipient's address.
      logger.error({ errorCode: error.code }, 'Sending an alert e-mail failed');
      // A refusal can be a mistyped address, so it waits for the whole cooldown.
      if ((error.responseCode ?? 0) >= MIN_SMTP_REFUSAL_CODE) return;
      await scheduleCooldownEnd(
        database,
        recipient,
        nextCooldownId,
        RETRY_DELAY_MS,
      );
    },
  );
}

/** A failed send rolls back, which makes the entries pending again. */
function sendDigest(
  database: Queryable,
  mailer: Mailer,
  recipient: Recipient,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const digest = await claimDigest(transaction, recipient);
    const user = await transaction
      .selectFrom('users')
      .selectAll()
      .where('orgId', '=', recipient.orgId)
      .where('id', '=', recipient.userId)
      .executeTakeFirstOrThrow();
    if (!digest || user.removedAt || !isAlertRecipient(user)) return;
    await mailer.sendMail(createAlertMail(user, digest));
  });
}

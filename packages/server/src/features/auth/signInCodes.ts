import { randomInt } from 'node:crypto';

import {
  getCurrentTimestamp,
  MINUTE_MS,
  SIGN_IN_CODE_LENGTH,
  toTimestamp,
  type User,
  type VerifyCodeBody,
} from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import type { Mail } from '../../mail/Mailer';
import { computeHash } from './computeHash';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;

/**
 * Replaces the user's code. Returns null if `email` has no account, after the
 * same single statement as for one that has.
 */
export async function issueSignInCode(
  database: Queryable,
  email: string,
): Promise<string | null> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
  const codeHash = hashCode({ email, code });
  const expiresAt = toTimestamp(Date.now() + CODE_LIFETIME_MS);

  const storedCode = await database
    .insertInto('signInCodes')
    .columns(['userId', 'orgId', 'codeHash', 'expiresAt'])
    .expression(
      database
        .selectFrom('users')
        .select(({ val }) => [
          'id',
          'orgId',
          val(codeHash).as('codeHash'),
          val(expiresAt).as('expiresAt'),
        ])
        .where('email', '=', email),
    )
    .onConflict(conflict =>
      conflict
        .column('userId')
        .doUpdateSet({ codeHash, expiresAt, attemptCount: 0 }),
    )
    .returning('userId')
    .executeTakeFirst();
  return storedCode ? code : null;
}

/** Uses up one attempt. If the code matches, deletes it and returns its user. */
export async function redeemSignInCode(
  database: Queryable,
  attempt: VerifyCodeBody,
): Promise<User | null> {
  // Counting before comparing keeps parallel attempts within the limit.
  const user = await database
    .updateTable('signInCodes')
    .from('users')
    .set(builder => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .whereRef('users.id', '=', 'signInCodes.userId')
    .where('users.email', '=', attempt.email)
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .where('expiresAt', '>', getCurrentTimestamp())
    .returningAll('users')
    .executeTakeFirst();
  if (!user) return null;

  const { numDeletedRows } = await database
    .deleteFrom('signInCodes')
    .where('orgId', '=', user.orgId)
    .where('userId', '=', user.id)
    .where('codeHash', '=', hashCode(attempt))
    .executeTakeFirst();
  return numDeletedRows > 0 ? user : null;
}

export function createSignInMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Haulfinch sign-in code`,
    text: [
      `Your Haulfinch sign-in code is ${code}.`,
      `Enter it in the app within ${CODE_LIFETIME_MS / MINUTE_MS} minutes. It works once.`,
      'If you did not ask for it, you can ignore this e-mail.',
    ].join('\n\n'),
  };
}

function hashCode({ email, code }: VerifyCodeBody): string {
  return computeHash(`${email}:${code}`);
}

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
 * Replaces the code of `email`. Returns null if it has no account, but stores a
 * code all the same, so that issuing and redeeming take equally long for both.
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

  const userId = database
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .where('removedAt', 'is', null);
  const row = { userId, codeHash, expiresAt, attemptCount: 0 };

  const storedCode = await database
    .insertInto('signInCodes')
    .values({ emailHash: computeHash(email), ...row })
    .onConflict(conflict => conflict.column('emailHash').doUpdateSet(row))
    .returning('userId')
    .executeTakeFirstOrThrow();
  return storedCode.userId ? code : null;
}

/** Uses up one attempt. If the code matches, deletes it and returns its user. */
export async function redeemSignInCode(
  database: Queryable,
  attempt: VerifyCodeBody,
): Promise<User | null> {
  const emailHash = computeHash(attempt.email);
  // Counting before comparing keeps parallel attempts within the limit.
  const { numUpdatedRows } = await database
    .updateTable('signInCodes')
    .set(builder => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where('emailHash', '=', emailHash)
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .where('expiresAt', '>', getCurrentTimestamp())
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return null;

  const user = await database
    .deleteFrom('signInCodes')
    .using('users')
    .whereRef('users.id', '=', 'signInCodes.userId')
    .where('users.removedAt', 'is', null)
    .where('emailHash', '=', emailHash)
    .where('codeHash', '=', hashCode(attempt))
    .returningAll('users')
    .executeTakeFirst();
  return user ?? null;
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

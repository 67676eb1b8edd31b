import { randomBytes } from 'node:crypto';

import { v7 as createId } from 'uuid';

import {
  DAY_MS,
  getCurrentTimestamp,
  HOUR_MS,
  toTimestamp,
  type User,
} from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import { notifyOutbox } from '../push/outboxChannel';
import { computeHash } from './computeHash';

const TOKEN_BYTE_COUNT = 32;
export const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;

/** Limits how often `lastUsedAt` is written. */
const LAST_USED_RESOLUTION_MS = HOUR_MS;

export interface Session {
  id: string;
  user: User;
}

/** Returns the session's token, of which only the hash is stored. */
export async function createSession(
  database: Queryable,
  user: User,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database
    .insertInto('sessions')
    .values({
      id: createId(),
      orgId: user.orgId,
      userId: user.id,
      tokenHash: computeHash(token),
      lastUsedAt: getCurrentTimestamp(),
    })
    .execute();
  return token;
}

/** Returns the unexpired session of `token`, and postpones its expiry. */
export async function resumeSession(
  database: Queryable,
  token: string,
): Promise<Session | null> {
  const nowMs = Date.now();
  const row = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select(['sessions.id as sessionId', 'lastUsedAt'])
    .where('users.removedAt', 'is', null)
    .where('tokenHash', '=', computeHash(token))
    .where('lastUsedAt', '>', toTimestamp(nowMs - SESSION_IDLE_TIMEOUT_MS))
    .executeTakeFirst();
  if (!row) return null;

  const { sessionId, lastUsedAt, ...user } = row;
  if (nowMs - Date.parse(lastUsedAt) > LAST_USED_RESOLUTION_MS) {
    await database
      .updateTable('sessions')
      .set({ lastUsedAt: toTimestamp(nowMs) })
      .where('orgId', '=', user.orgId)
      .where('id', '=', sessionId)
      .execute();
  }
  return { id: sessionId, user };
}

/** Also deletes the session's push devices, which closes their sockets. */
export async function deleteSession(
  database: Queryable,
  { id, user }: Session,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('orgId', '=', user.orgId)
    .where('id', '=', id)
    .execute();
  await notifyOutbox(database, user.orgId);
}

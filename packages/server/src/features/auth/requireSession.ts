import type { FastifyInstance } from 'fastify';

import type { Database } from '../../database/createDatabase';
import { HttpError } from '../../http/errors';
import { resumeSession, type Session } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes of a scope that called `requireSession`. */
    session: Session;
  }
}

/** Makes every route of `scope` answer 401 without a valid bearer token. */
export function requireSession(
  scope: FastifyInstance,
  database: Database,
): void {
  scope.decorateRequest('session');
  scope.addHook('onRequest', async request => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const session = token && (await resumeSession(database, token));
    if (!session) {
      throw new HttpError(401, {
        code: 'unauthenticated',
        message: 'You are signed out. Sign in again.',
      });
    }
    request.session = session;
  });
}

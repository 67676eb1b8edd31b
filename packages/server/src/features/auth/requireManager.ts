import type { FastifyRequest } from 'fastify';

import { HttpError } from '../../http/errors';

/** An `onRequest` hook for a route in a scope that called `requireSession`. */
export async function requireManager({
  session,
}: FastifyRequest): Promise<void> {
  if (session.user.role !== 'manager') throw createForbiddenError();
}

export function createForbiddenError(): HttpError {
  return new HttpError(403, {
    code: 'forbidden',
    message: 'Only a manager can do this.',
  });
}

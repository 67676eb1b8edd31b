import type { FastifyError, FastifyRequest } from 'fastify';
import pg from 'pg';

import { describeError } from './describeError';

/** The messages of this SQLSTATE class quote the rejected value. */
const DATA_EXCEPTION_CLASS = '22';

/** Logs only the listed fields, since the others can contain users' data. */
export const LOGGER_OPTIONS = {
  serializers: { req: serializeRequest, err: serializeError },
};

function serializeRequest({ method, routeOptions, ip }: FastifyRequest) {
  return { method, route: routeOptions.url, remoteAddress: ip };
}

function serializeError(error: FastifyError) {
  const { name: type, code, stack = '' } = error;
  if (
    error instanceof pg.DatabaseError &&
    code.startsWith(DATA_EXCEPTION_CLASS)
  ) {
    const message = 'PostgreSQL data exception';
    return {
      type,
      code,
      message,
      stack: stack.replace(error.message, message),
    };
  }
  return { type, code, message: describeError(error), stack };
}

import type {
  FastifyError,
  FastifyReply,
  FastifyRequest,
  FastifySchemaValidationError,
} from 'fastify';
import type { z } from 'zod';

import type { ErrorResponse } from '@haulfinch/data';

import { isDatabaseUnavailable } from '../database/isDatabaseUnavailable';

/** A refusal whose message the app shows to its user. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly body: ErrorResponse,
  ) {
    super(body.message);
  }
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, body } = toHttpError(error);
  if (statusCode >= 500) request.log.error(error, 'The request failed');
  reply.code(statusCode).send(body);
}

export function handleUnknownRoute(): never {
  throw new HttpError(404, {
    code: 'notFound',
    message: 'The server does not know this request. Check its address.',
  });
}

export function createNameTakenError(message: string): HttpError {
  return new HttpError(409, {
    code: 'nameTaken',
    message,
    fieldErrors: { name: message },
  });
}

export function createDatabaseUnavailableError(): HttpError {
  return new HttpError(503, {
    code: 'databaseUnavailable',
    message: 'The server cannot reach its database. Try again shortly.',
  });
}

/** Validates input that a route's schema does not cover, with the same 400. */
export function parseInput<Input>(
  schema: z.ZodType<Input>,
  value: unknown,
): Input {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw createValidationError(
    result.error.issues.map(({ path, message }) => ({
      instancePath: `/${path.join('/')}`,
      message,
    })),
  );
}

function toHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;
  if (error.validation) return createValidationError(error.validation);

  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    return new HttpError(statusCode, {
      code: 'requestTooLarge',
      message: 'This is too large to send.',
    });
  }
  if (statusCode < 500) {
    return new HttpError(statusCode, {
      code: 'invalidRequest',
      message: 'The server could not read this request.',
    });
  }
  if (statusCode === 503) {
    return new HttpError(statusCode, {
      code: 'overloaded',
      message: 'The server is busy. Try again shortly.',
    });
  }
  if (isDatabaseUnavailable(error)) return createDatabaseUnavailableError();
  return new HttpError(500, {
    code: 'internalError',
    message: 'Something went wrong on the server. Try again shortly.',
  });
}

function createValidationError(
  issues: Pick<FastifySchemaValidationError, 'instancePath' | 'message'>[],
): HttpError {
  const fieldErrors: Record<string, string> = {};
  for (const { instancePath, message = 'is not valid' } of issues) {
    const fieldPath = instancePath.slice(1).replaceAll('/', '.') || 'body';
    fieldErrors[fieldPath] ??= message;
  }
  const reasons = [...new Set(Object.values(fieldErrors))].join('; ');
  return new HttpError(400, {
    code: 'invalidInput',
    message: `Some details are not valid: ${reasons}.`,
    fieldErrors,
  });
}

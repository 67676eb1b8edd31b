import type { FastifySchema, RouteOptions } from 'fastify';
import { z } from 'zod';

import { errorResponseSchema } from '@haulfinch/data';

import { requireManager } from '../features/auth/requireManager';

declare module 'fastify' {
  interface FastifySchema {
    /** Replaces `body` in the document, where the handler validates the body. */
    documentedBody?: z.ZodType;
    /** Replaces `response` in the document, where the response is not JSON. */
    documentedResponse?: Record<number, unknown>;
    /** Descriptions of the errors particular to the route, by status code. */
    errors?: Record<number, string>;
    'x-required-role'?: 'manager';
  }
}

const EMPTY_RESPONSE = { 204: z.null() };

/** Returns the route's schema with its required role and error responses. */
export function describeRoute(route: RouteOptions): FastifySchema {
  const {
    documentedBody,
    documentedResponse,
    errors: routeErrors,
    ...schema
  } = route.schema ?? {};
  const body = documentedBody ?? schema.body;
  const errors: Record<string, string> = {
    503: 'The server is overloaded or cannot reach its database. Retry later.',
    default: 'Any other error. Retry a 5xx, but not a 4xx.',
  };
  if (body || schema.params || schema.querystring)
    errors[400] = 'The request is not valid.';
  if (!schema.security) errors[401] = 'The session is missing or has ended.';
  if (schema.params) errors[404] = 'The organisation has nothing with this id.';
  if (body) errors[413] = 'The body is too large.';
  if (route.onRequest === requireManager) {
    errors[403] = 'The user is not a manager.';
    schema.summary = `${schema.summary} (managers only)`;
    schema['x-required-role'] = 'manager';
  }

  return {
    ...schema,
    // @fastify/websocket hides its routes.
    hide: false,
    body,
    response: {
      ...(documentedResponse ?? schema.response ?? EMPTY_RESPONSE),
      ...createErrorResponses({ ...errors, ...routeErrors }),
    },
  };
}

function createErrorResponses(errors: Record<string, string>) {
  const content = { 'application/json': { schema: errorResponseSchema } };
  return Object.fromEntries(
    Object.entries(errors).map(([status, description]) => [
      status,
      { description, content },
    ]),
  );
}

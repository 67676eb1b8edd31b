import { sql } from 'kysely';
import { z } from 'zod';

import { HttpError } from '../../http/errors';
import type { RoutePlugin } from '../../http/RoutePlugin';

const healthSchema = z.object({ status: z.literal('ok') });

export const healthRoutes: RoutePlugin = async (server, { database }) => {
  server.get(
    '/health',
    {
      schema: {
        operationId: 'getHealth',
        summary: 'Check that the server can query its database',
        security: [],
        response: { 200: healthSchema },
      },
    },
    async request => {
      try {
        await sql`SELECT 1`.execute(database);
      } catch (error) {
        request.log.error(error);
        throw new HttpError(503, {
          code: 'databaseUnavailable',
          message: 'The server cannot reach its database.',
        });
      }
      return { status: 'ok' as const };
    },
  );
};

import { z } from 'zod';

import { SECOND_MS } from '@haulfinch/data';

import { createDatabaseUnavailableError } from '../../http/errors';
import type { RoutePlugin } from '../../http/RoutePlugin';

const HEALTH_QUERY = { text: 'SELECT 1', query_timeout: 5 * SECOND_MS };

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
        await database.pool.query(HEALTH_QUERY);
      } catch (error) {
        request.log.error(error);
        throw createDatabaseUnavailableError();
      }
      return { status: 'ok' as const };
    },
  );
};

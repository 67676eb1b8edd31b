import {
  batchResponseSchema,
  fixInputSchema,
  idParamsSchema,
  MAX_BATCH_SIZE,
  parseBatch,
  sightingBatchResponseSchema,
  sightingBatchSchema,
  uploadFixesBodySchema,
} from '@haulfinch/data';

import type { RoutePlugin } from '../../http/RoutePlugin';
import { storeFixes } from './storeFixes';
import { storeSightings } from './storeSightings';

export const fixRoutes: RoutePlugin = async (server, { database }) => {
  server.post(
    '/sightings',
    {
      schema: {
        operationId: 'uploadSightings',
        summary: 'Report the tags that a phone had in range',
        body: sightingBatchSchema,
        response: { 200: sightingBatchResponseSchema },
      },
    },
    ({ session, body }) => storeSightings(database, session.user, body),
  );

  server.post(
    '/tags/:id/fixes',
    {
      schema: {
        operationId: 'uploadFixes',
        summary: 'Store location fixes',
        description:
          'An invalid fix is listed in `rejected`, and the rest are stored.',
        documentedBody: uploadFixesBodySchema.extend({
          fixes: fixInputSchema.array().max(MAX_BATCH_SIZE),
        }),
        params: idParamsSchema,
        body: uploadFixesBodySchema,
        response: { 200: batchResponseSchema },
      },
    },
    async ({ session, params, body }) => {
      const { accepted, rejected } = parseBatch(fixInputSchema, body.fixes);
      const result = await storeFixes(
        database,
        session.user,
        params.id,
        accepted,
      );
      return { ...result, rejected };
    },
  );
};

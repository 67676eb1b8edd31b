import {
  batchResponseSchema,
  fixInputSchema,
  idParamsSchema,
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

import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  timelineEntrySchema,
} from '@haulfinch/data';

import type { RoutePlugin } from '../../http/RoutePlugin';
import { getTag } from '../tags/queries';
import { listTimelineEntries } from './queries';

export const timelineRoutes: RoutePlugin = async (server, { database }) => {
  server.get(
    '/tags/:id/timeline',
    {
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(timelineEntrySchema) },
      },
    },
    async ({ session, params, query }) => {
      const tag = await getTag(database, session.user.orgId, params.id);
      return listTimelineEntries(database, tag, query);
    },
  );
};

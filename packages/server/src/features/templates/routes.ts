import {
  createPageSchema,
  pageQuerySchema,
  profileTemplateSchema,
} from '@haulfinch/data';

import type { RoutePlugin } from '../../http/RoutePlugin';
import { listTemplates } from './queries';

export const templateRoutes: RoutePlugin = async (server, { database }) => {
  server.get(
    '/templates',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(profileTemplateSchema) },
      },
    },
    ({ session, query }) => listTemplates(database, session.user.orgId, query),
  );
};

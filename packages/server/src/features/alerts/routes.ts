import {
  alertSchema,
  createPageSchema,
  incidentSchema,
  pageQuerySchema,
} from '@haulfinch/data';

import type { RoutePlugin } from '../../http/RoutePlugin';
import { listAlerts, listIncidents } from './queries';

export const alertRoutes: RoutePlugin = async (server, { database }) => {
  server.get(
    '/alerts',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(alertSchema) },
      },
    },
    ({ session, query }) => listAlerts(database, session.user.orgId, query),
  );

  server.get(
    '/incidents',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(incidentSchema) },
      },
    },
    ({ session, query }) => listIncidents(database, session.user.orgId, query),
  );
};

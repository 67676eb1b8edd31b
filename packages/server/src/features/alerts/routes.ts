import {
  acknowledgeBodySchema,
  acknowledgeResponseSchema,
  alertPageQuerySchema,
  alertSchema,
  createPageSchema,
  idParamsSchema,
  incidentPageQuerySchema,
  incidentPageSchema,
} from '@haulfinch/data';

import type { RoutePlugin } from '../../http/RoutePlugin';
import { requireManager } from '../auth/requireManager';
import { acknowledgeIncidents } from './acknowledgeIncidents';
import { countOpenIncidents, listAlerts, listIncidents } from './queries';

export const alertRoutes: RoutePlugin = async (server, { database }) => {
  server.get(
    '/alerts',
    {
      schema: {
        operationId: 'listAlerts',
        summary: 'List alerts, newest first',
        querystring: alertPageQuerySchema,
        response: { 200: createPageSchema(alertSchema) },
      },
    },
    ({ session, query }) => listAlerts(database, session.user, query),
  );

  server.get(
    '/incidents',
    {
      schema: {
        operationId: 'listIncidents',
        summary: 'List incidents, newest alert first',
        querystring: incidentPageQuerySchema,
        response: { 200: incidentPageSchema },
      },
    },
    async ({ session: { user }, query }) => ({
      ...(await listIncidents(database, user, query)),
      openCount: await countOpenIncidents(database, user),
    }),
  );

  server.post(
    '/tags/:id/acknowledgements',
    {
      onRequest: requireManager,
      schema: {
        operationId: 'acknowledgeIncidents',
        summary: 'Acknowledge the open incidents of a tag',
        params: idParamsSchema,
        body: acknowledgeBodySchema,
        response: { 200: acknowledgeResponseSchema },
      },
    },
    ({ session, params, body }) =>
      acknowledgeIncidents(database, session.user, params.id, body.note ?? ''),
  );
};

import {
  createPageSchema,
  createTemplateBodySchema,
  idParamsSchema,
  pageQuerySchema,
  profileTemplateSchema,
  templateBodySchema,
} from '@haulfinch/data';

import type { RoutePlugin } from '../../http/RoutePlugin';
import { requireManager } from '../auth/requireManager';
import { deleteTemplate } from './deleteTemplate';
import { listTemplates } from './queries';
import { saveTemplate, updateTemplate } from './saveTemplate';

export const templateRoutes: RoutePlugin = async (server, { database }) => {
  server.get(
    '/templates',
    {
      schema: {
        operationId: 'listTemplates',
        summary: 'List templates',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(profileTemplateSchema) },
      },
    },
    ({ session, query }) => listTemplates(database, session.user.orgId, query),
  );

  server.post(
    '/templates',
    {
      onRequest: requireManager,
      schema: {
        operationId: 'createTemplate',
        summary: 'Create a template',
        errors: { 409: 'Another template has this name.' },
        body: createTemplateBodySchema,
        response: { 200: profileTemplateSchema },
      },
    },
    ({ session, body }) => saveTemplate(database, session.user.orgId, body),
  );

  server.put(
    '/templates/:id',
    {
      onRequest: requireManager,
      schema: {
        operationId: 'updateTemplate',
        summary: 'Replace a template',
        errors: { 409: 'Another template has this name.' },
        params: idParamsSchema,
        body: templateBodySchema,
        response: { 200: profileTemplateSchema },
      },
    },
    ({ session, params, body }) =>
      updateTemplate(database, session.user.orgId, params.id, body),
  );

  server.delete(
    '/templates/:id',
    {
      onRequest: requireManager,
      schema: {
        operationId: 'deleteTemplate',
        summary: 'Delete a template; its tags keep their thresholds',
        params: idParamsSchema,
      },
    },
    async ({ session, params }, reply) => {
      await deleteTemplate(database, session.user.orgId, params.id);
      return reply.code(204).send();
    },
  );
};

import {
  createPageSchema,
  createTagBodySchema,
  idParamsSchema,
  tagAvailabilityQuerySchema,
  tagAvailabilitySchema,
  tagPageQuerySchema,
  tagRevisionsQuerySchema,
  tagRevisionsSchema,
  tagSchema,
  updateTagBodySchema,
} from '@haulfinch/data';

import type { RoutePlugin } from '../../http/RoutePlugin';
import { requireManager } from '../auth/requireManager';
import { getTagRevisions } from './getTagRevisions';
import { getReadableTag, getTagAvailability, listTags } from './queries';
import { registerTag } from './registerTag';
import { removeTag } from './removeTag';
import { updateTag } from './updateTag';

export const tagRoutes: RoutePlugin = async (server, { database }) => {
  server.get(
    '/tags',
    {
      schema: {
        operationId: 'listTags',
        summary: 'List tags, newest first',
        description:
          'Only managers can list removed tags with `isRemoved`; a driver gets 403.',
        querystring: tagPageQuerySchema,
        response: { 200: createPageSchema(tagSchema) },
      },
    },
    async request => {
      if (request.query.isRemoved) await requireManager(request);
      return listTags(database, request.session.user.orgId, request.query);
    },
  );

  server.get(
    '/tags/revisions',
    {
      schema: {
        operationId: 'getTagRevisions',
        summary: 'Get the revision of every tag',
        querystring: tagRevisionsQuerySchema,
        response: { 200: tagRevisionsSchema },
      },
    },
    ({ session, query }) =>
      getTagRevisions(database, session.user.orgId, query.digest),
  );

  server.get(
    '/tags/availability',
    {
      schema: {
        operationId: 'getTagAvailability',
        summary: 'Check whether a tag can be registered',
        querystring: tagAvailabilityQuerySchema,
        response: { 200: tagAvailabilitySchema },
      },
    },
    ({ session, query }) =>
      getTagAvailability(database, session.user.orgId, query),
  );

  server.get(
    '/tags/:id',
    {
      schema: {
        operationId: 'getTag',
        summary: 'Get a tag',
        params: idParamsSchema,
        response: { 200: tagSchema },
      },
    },
    ({ session, params }) => getReadableTag(database, session.user, params.id),
  );

  server.post(
    '/tags',
    {
      schema: {
        operationId: 'registerTag',
        summary: 'Register a tag',
        description:
          'If the organisation already has this `deviceId`, that tag is returned.',
        errors: {
          409: 'The tag conflicts with another tag; `code` names the cause.',
        },
        body: createTagBodySchema,
        response: { 200: tagSchema },
      },
    },
    ({ session, body }) => registerTag(database, session.user, body),
  );

  server.patch(
    '/tags/:id',
    {
      schema: {
        operationId: 'updateTag',
        summary: 'Change the details or configuration of a tag',
        errors: { 409: 'Another tag has this name.' },
        params: idParamsSchema,
        body: updateTagBodySchema,
        response: { 200: tagSchema },
      },
    },
    ({ session, params, body }) =>
      updateTag(database, session.user, params.id, body),
  );

  server.delete(
    '/tags/:id',
    {
      onRequest: requireManager,
      schema: {
        operationId: 'removeTag',
        summary: 'Remove a tag, keeping its history for 90 days',
        params: idParamsSchema,
      },
    },
    async ({ session, params }, reply) => {
      await removeTag(database, session.user, params.id);
      return reply.code(204).send();
    },
  );
};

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
import { getTagRevisions } from './getTagRevisions';
import { getTag, getTagAvailability, listTags } from './queries';
import { registerTag } from './registerTag';
import { updateTag } from './updateTag';

export const tagRoutes: RoutePlugin = async (server, { database }) => {
  server.get(
    '/tags',
    {
      schema: {
        querystring: tagPageQuerySchema,
        response: { 200: createPageSchema(tagSchema) },
      },
    },
    ({ session, query }) => listTags(database, session.user.orgId, query),
  );

  server.get(
    '/tags/revisions',
    {
      schema: {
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
        querystring: tagAvailabilityQuerySchema,
        response: { 200: tagAvailabilitySchema },
      },
    },
    ({ session, query }) =>
      getTagAvailability(database, session.user.orgId, query),
  );

  server.get(
    '/tags/:id',
    { schema: { params: idParamsSchema, response: { 200: tagSchema } } },
    ({ session, params }) => getTag(database, session.user.orgId, params.id),
  );

  server.post(
    '/tags',
    { schema: { body: createTagBodySchema, response: { 200: tagSchema } } },
    ({ session, body }) => registerTag(database, session.user, body),
  );

  server.patch(
    '/tags/:id',
    {
      schema: {
        params: idParamsSchema,
        body: updateTagBodySchema,
        response: { 200: tagSchema },
      },
    },
    ({ session, params, body }) =>
      updateTag(database, session.user, params.id, body),
  );
};

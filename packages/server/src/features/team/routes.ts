import {
  createPageSchema,
  createUserBodySchema,
  idParamsSchema,
  pageQuerySchema,
  updateUserBodySchema,
  userSchema,
} from '@haulfinch/data';

import type { RoutePlugin } from '../../http/RoutePlugin';
import { requireManager } from '../auth/requireManager';
import { addMember, changeRole, removeMember } from './membership';
import { listMembers } from './queries';

const LAST_MANAGER_ERRORS = { 409: 'The member is the last manager.' };

export const teamRoutes: RoutePlugin = async (server, { database }) => {
  server.get(
    '/users',
    {
      onRequest: requireManager,
      schema: {
        operationId: 'listUsers',
        summary: 'List the members of the organisation',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(userSchema) },
      },
    },
    ({ session, query }) => listMembers(database, session.user.orgId, query),
  );

  server.post(
    '/users',
    {
      onRequest: requireManager,
      schema: {
        operationId: 'createUser',
        summary: 'Add a member, or restore a removed one with the same id',
        errors: { 409: 'The address already has an account.' },
        body: createUserBodySchema,
        response: { 200: userSchema },
      },
    },
    ({ session, body }) => addMember(database, session.user, body),
  );

  server.patch(
    '/users/:id',
    {
      onRequest: requireManager,
      schema: {
        operationId: 'updateUser',
        summary: 'Change the role of a member',
        errors: LAST_MANAGER_ERRORS,
        params: idParamsSchema,
        body: updateUserBodySchema,
        response: { 200: userSchema },
      },
    },
    ({ session, params, body }) =>
      changeRole(database, session.user, params.id, body.role),
  );

  server.delete(
    '/users/:id',
    {
      onRequest: requireManager,
      schema: {
        operationId: 'removeUser',
        summary:
          'Remove a member and end their sessions, keeping their history',
        errors: LAST_MANAGER_ERRORS,
        params: idParamsSchema,
      },
    },
    async ({ session, params }, reply) => {
      await removeMember(database, session.user, params.id);
      return reply.code(204).send();
    },
  );
};

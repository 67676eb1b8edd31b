import {
  currentUserSchema,
  updateCurrentUserBodySchema,
  type User,
} from '@haulfinch/data';

import type { RoutePlugin } from '../../http/RoutePlugin';
import { getOrganisation } from './queries';
import { updatePreferences } from './updatePreferences';

// Checked here, because the server's Intl formats the times in e-mails.
const updateBodySchema = updateCurrentUserBodySchema.refine(
  ({ timeZone }) => timeZone == null || isKnownTimeZone(timeZone),
  { error: 'This time zone is not known', path: ['timeZone'] },
);

export const accountRoutes: RoutePlugin = async (server, { database }) => {
  async function attachOrganisation(user: User) {
    return {
      ...user,
      organisation: await getOrganisation(database, user.orgId),
    };
  }

  server.get(
    '/me',
    {
      schema: {
        operationId: 'getCurrentUser',
        summary: 'Get the signed-in user and their organisation',
        response: { 200: currentUserSchema },
      },
    },
    ({ session }) => attachOrganisation(session.user),
  );

  server.patch(
    '/me',
    {
      schema: {
        operationId: 'updateCurrentUser',
        summary: 'Change the notification setting or time zone',
        body: updateBodySchema,
        response: { 200: currentUserSchema },
      },
    },
    async ({ session, body }) =>
      attachOrganisation(await updatePreferences(database, session.user, body)),
  );
};

function isKnownTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en-GB', { timeZone });
    return true;
  } catch {
    return false;
  }
}

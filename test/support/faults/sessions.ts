import { randomUUID } from 'node:crypto';

import type { User, VerifyCodeResponse } from '@haulfinch/data';
import {
  createOrganisation,
  createUser,
  type Database,
} from '@haulfinch/server';

import { createSession } from '../../../packages/server/src/features/auth/sessions';

// Sessions are written to the database, because the production server limits
// the sign-ins from one client address.

/** Returns a session of the new organisation's first manager. */
export async function createOrganisationSession(
  database: Database,
): Promise<VerifyCodeResponse> {
  const { manager } = await createOrganisation(database, {
    name: 'Test Haulage',
    managerEmail: createEmailAddress(),
  });
  return { user: manager, token: await createSession(database, manager) };
}

export async function createMemberSession(
  database: Database,
  orgId: string,
  role: User['role'],
): Promise<VerifyCodeResponse> {
  const email = createEmailAddress();
  const user = await createUser(database, { orgId, email, role });
  return { user, token: await createSession(database, user) };
}

function createEmailAddress(): string {
  return `${randomUUID()}@test.example`;
}

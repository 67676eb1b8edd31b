import type { User } from '@haulfinch/data';
import {
  createOrganisation,
  createUser,
  type Database,
  saveTemplate,
} from '@haulfinch/server';

import {
  DEMO_ORGANISATION_NAME,
  DRIVER_EMAIL,
  MANAGER_EMAIL,
} from './demoAccounts';
import { DEMO_TEMPLATES } from './demoTemplates';

/** Creates the organisation, its users and its templates, where missing. */
export async function seedAccounts(database: Database): Promise<void> {
  const { orgId } = await ensureManager(database);
  if (!(await findUser(database, DRIVER_EMAIL))) {
    await createUser(database, { orgId, email: DRIVER_EMAIL, role: 'driver' });
  }

  const storedTemplates = await database
    .selectFrom('templates')
    .select('name')
    .where('orgId', '=', orgId)
    .execute();
  for (const template of Object.values(DEMO_TEMPLATES)) {
    if (storedTemplates.some(({ name }) => name === template.name)) continue;
    await saveTemplate(database, orgId, template);
  }
}

async function ensureManager(database: Database): Promise<User> {
  const storedManager = await findUser(database, MANAGER_EMAIL);
  if (storedManager) return storedManager;

  const { manager } = await createOrganisation(database, {
    name: DEMO_ORGANISATION_NAME,
    managerEmail: MANAGER_EMAIL,
  });
  return manager;
}

function findUser(database: Database, email: string) {
  return database
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
}

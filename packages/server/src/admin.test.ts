import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../../test/support/server/startTestServer';

const server = await startTestServer();
afterAll(server.stop);

function runCreateOrganisation(name, email) {
  const args = [
    'create-organisation',
    '--name',
    name,
    '--manager-email',
    email,
  ];
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'admin.ts', ...args],
    {
      cwd: import.meta.dirname,
      env: { ...process.env, DATABASE_URL: server.config.databaseUrl },
    },
  );
}

test('create-organisation creates a manager who can sign in', async () => {
  await runCreateOrganisation('Polar Freight', 'First@Polar.example');

  const manager = await server.signIn('first@polar.example');

  expect(await manager.get('/me')).toMatchObject({
    role: 'manager',
    organisation: { name: 'Polar Freight' },
  });
});

test('create-organisation refuses an address that has an account', async () => {
  const { managerEmail } = await server.createOrganisation();

  await expect(
    runCreateOrganisation('Second', managerEmail),
  ).rejects.toMatchObject({
    code: 1,
    stderr: `error: ${managerEmail} already has an account\n`,
  });
});

import {
  createDatabase,
  type ServerConfig,
  startServer,
} from '@haulfinch/server';

import { startSmtpInbox } from '../../../dev/server/SmtpInbox';
import { createPhotoDirectory } from './createPhotoDirectory';
import { createTestDatabase } from './createTestDatabase';
import { startControlServer } from './startControlServer';
import { createTestServerClient } from './testServerClient';

const RAISED_LIMIT = 1_000_000;

/** Starts the real server in this process, with its own database and inbox. */
export async function startTestServer(overrides: Partial<ServerConfig> = {}) {
  const testDatabase = await createTestDatabase();
  const inbox = await startSmtpInbox();
  const photoDirectory = await createPhotoDirectory();
  const config: ServerConfig = {
    databaseUrl: testDatabase.url,
    smtpUrl: inbox.url,
    mailFrom: 'haulfinch@test.example',
    photoDirectory: photoDirectory.path,
    host: '127.0.0.1',
    port: 0,
    logLevel: 'error',
    signInLimits: {
      codesPerHour: RAISED_LIMIT,
      codesPerDay: RAISED_LIMIT,
      codesPerClientPerHour: RAISED_LIMIT,
    },
    ...overrides,
  };
  const server = await startServer(config).catch(async (error: unknown) => {
    await inbox.close();
    await Promise.all([testDatabase.drop(), photoDirectory.remove()]);
    throw error;
  });
  const database = createDatabase(testDatabase.url);
  const controlServer = await startControlServer(database, inbox);
  const controlUrl = controlServer.url;

  return {
    ...createTestServerClient({ serverUrl: server.url, controlUrl }),
    controlUrl,
    config,
    database,
    inbox,
    async stop() {
      await Promise.all([controlServer.close(), server.close()]);
      await Promise.all([database.destroy(), inbox.close()]);
      await Promise.all([testDatabase.drop(), photoDirectory.remove()]);
    },
  };
}

import { createDatabase } from '@haulfinch/server';

import type { CleanupStack } from '../../../dev/server/CleanupStack';
import { startSmtpInbox } from '../../../dev/server/SmtpInbox';
import { createPhotoDirectory } from '../server/createPhotoDirectory';
import { createTestDatabase } from '../server/createTestDatabase';
import { startProductionServer } from './startProductionServer';

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/** A new database and SMTP inbox, for any number of production servers. */
export async function startCluster(cleanup: CleanupStack) {
  const { url: databaseUrl, drop } = await createTestDatabase();
  cleanup.defer(drop);
  const database = createDatabase(databaseUrl);
  cleanup.defer(() => database.destroy());
  const inbox = await startSmtpInbox();
  cleanup.defer(inbox.close);
  const photoDirectory = await createPhotoDirectory();
  cleanup.defer(photoDirectory.remove);

  /** The server migrates the database. `overrides` can name proxies. */
  async function startServer(
    overrides: { databaseUrl?: string; smtpUrl?: string } = {},
  ) {
    const server = await startProductionServer({
      databaseUrl,
      smtpUrl: inbox.url,
      photoDirectory: photoDirectory.path,
      ...overrides,
    });
    cleanup.defer(server.kill);
    return server;
  }

  return { database, databaseUrl, inbox, startServer };
}

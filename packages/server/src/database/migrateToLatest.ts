import { Logger, runMigrations } from 'graphile-worker';
import { Migrator } from 'kysely';

import { describeError } from '../describeError';
import type { Database } from './createDatabase';
import * as accounts from './migrations/001-accounts';
import * as tags from './migrations/002-tags';
import * as alerts from './migrations/003-alerts';
import * as photos from './migrations/004-photos';

const MIGRATIONS = {
  '001-accounts': accounts,
  '002-tags': tags,
  '003-alerts': alerts,
  '004-photos': photos,
};

const SILENT_LOGGER = new Logger(() => () => {});

/** Holds an advisory lock, so several processes can start together. */
export async function migrateToLatest(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error)
    throw new Error(`Migrating the database failed: ${describeError(error)}`, {
      cause: error,
    });
  await runMigrations({ pgPool: database.pool, logger: SILENT_LOGGER });
}

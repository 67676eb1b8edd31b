import pg from 'pg';

import { executeStatement, getMaintenanceUrl } from './postgres';

const UNKNOWN_DATABASE_CODE = '3D000';

/** Creates the database that `databaseUrl` names, unless it exists. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'select 1');
  } catch (error) {
    const isMissing =
      error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE_CODE;
    if (!isMissing) throw error;

    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await executeStatement(
      getMaintenanceUrl(databaseUrl),
      `create database ${pg.escapeIdentifier(name)}`,
    );
  }
}

import { randomBytes } from 'node:crypto';

import { describeDatabaseError } from '../../../dev/server/consoleMessages';
import {
  DEFAULT_DATABASE_URL,
  executeStatement,
  getMaintenanceUrl,
  replaceDatabaseName,
} from '../../../dev/server/postgres';

/** Creates an empty database on the PostgreSQL server of `DATABASE_URL`. */
export async function createTestDatabase() {
  const maintenanceUrl = getMaintenanceUrl(
    process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
  );
  const name = `haulfinch_test_${randomBytes(8).toString('hex')}`;
  try {
    await executeStatement(maintenanceUrl, `CREATE DATABASE ${name}`);
  } catch (cause) {
    throw new Error(describeDatabaseError(cause, maintenanceUrl), { cause });
  }
  return {
    url: replaceDatabaseName(maintenanceUrl, name),
    drop: () =>
      executeStatement(maintenanceUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

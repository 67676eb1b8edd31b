import pg from 'pg';

import { devSettingsSchema } from '../dev/server/devSettings';
import { findChromium } from '../test/support/browser/findChromium';

const CONNECTION_TIMEOUT_MS = 5000;

/** Throws an error whose one-line message names what is missing. */
export async function assertTestPrerequisites(): Promise<void> {
  await assertPostgresAvailable();
  findChromium();
}

async function assertPostgresAvailable(): Promise<void> {
  const setting = devSettingsSchema.shape.DATABASE_URL.safeParse(
    process.env.DATABASE_URL,
  );
  if (!setting.success)
    throw new Error('DATABASE_URL must be a postgres:// URL.');

  // Tests create their own databases, so the one in the URL need not exist.
  const url = new URL(setting.data);
  url.pathname = '/postgres';
  const client = new pg.Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `PostgreSQL is not available at ${url.host} (${String(error)}): start it, or set DATABASE_URL.`,
      { cause: error },
    );
  }
  await client.end();
}

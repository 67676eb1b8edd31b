import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

export const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@127.0.0.1:5432/haulfinch_dev';

/** The URL of the database `name` on the server of `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** The URL of the database that every PostgreSQL server starts with. */
export function getMaintenanceUrl(databaseUrl: string): string {
  return replaceDatabaseName(databaseUrl, 'postgres');
}

/** Opens a connection for this one statement. */
export async function executeStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

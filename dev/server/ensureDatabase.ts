import pg from 'pg';

const CONNECT_TIMEOUT_MS = 5000;
const UNKNOWN_DATABASE_CODE = '3D000';

/** Creates the database that `databaseUrl` names, unless it exists. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'select 1');
  } catch (error) {
    const isMissing =
      error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE_CODE;
    if (!isMissing) throw error;

    const url = new URL(databaseUrl);
    const name = decodeURIComponent(url.pathname.slice(1));
    url.pathname = '/postgres';
    await executeStatement(
      url.href,
      `create database ${pg.escapeIdentifier(name)}`,
    );
  }
}

async function executeStatement(connectionString: string, statement: string) {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

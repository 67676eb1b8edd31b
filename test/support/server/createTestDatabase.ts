import { randomBytes } from 'node:crypto';

import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432';
const CONNECTION_TIMEOUT_MS = 10_000;

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database on the PostgreSQL server of `DATABASE_URL`. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `haulfinch_test_${randomBytes(8).toString('hex')}`;
  await executeStatement(`CREATE DATABASE ${name}`);
  return {
    url: getDatabaseUrl(name).href,
    drop: () => executeStatement(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}

function getDatabaseUrl(name: string): URL {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = name;
  return url;
}

async function executeStatement(statement: string): Promise<void> {
  const url = getDatabaseUrl('postgres');
  const client = new pg.Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (cause) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${url.host}; start it or set DATABASE_URL`,
      { cause },
    );
  }
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPool,
} from 'kysely';
import pg from 'pg';

import { SECOND_MS } from '@haulfinch/data';

import type { Tables } from './tables';

const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;

/** Shared by all transactions, because it caches the names that it converts. */
const CAMEL_CASE_PLUGIN = new CamelCasePlugin({
  maintainNestedObjectKeys: true,
});

/** The database or a transaction. */
export type Queryable = Kysely<Tables>;

/** `destroy()` closes `pool`. */
export type Database = Queryable & { pool: pg.Pool };

export function createDatabase(url: string): Database {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Detects a database host that disappears without closing its connections.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
  });
  // A lost connection fails its queries and leaves the pool. Without these
  // listeners, its error event would also end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return Object.assign(createKysely(pool), { pool });
}

/**
 * Runs `callback` in a transaction and also hands it that transaction's pg
 * client, because Kysely cannot run named prepared statements.
 */
export async function runTransactionWithClient<Result>(
  database: Database,
  callback: (transaction: Queryable, client: pg.ClientBase) => Promise<Result>,
): Promise<Result> {
  const client = await database.pool.connect();
  // Kysely releases the client when the transaction ends.
  return createKysely({ connect: async () => client, end: async () => {} })
    .transaction()
    .execute(transaction => callback(transaction, client));
}

function createKysely(pool: PostgresPool): Queryable {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [CAMEL_CASE_PLUGIN],
  });
}

function createTypeParsers() {
  const { INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parseDate = pg.types.getTypeParser(TIMESTAMPTZ) as (
    text: string,
  ) => Date;
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(TIMESTAMPTZ, text => parseDate(text).toISOString());
  // Every bigint column holds values below 2^53.
  parsers.setTypeParser(INT8, Number);
  return parsers;
}

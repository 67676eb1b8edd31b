import pg from 'pg';

import type { Database } from '@haulfinch/server';

// Background jobs change the e-mail tables and an alert's status at any time.
const SELECT_TENANT_TABLES = `
  SELECT table_name FROM information_schema.columns
  WHERE column_name = 'org_id' AND table_name NOT LIKE 'alert_email_%'`;

/** The organisation's rows, by table name. */
export async function readTenantRows({ pool }: Database, orgId: string) {
  const { rows: tables } = await pool.query(SELECT_TENANT_TABLES);
  const rowsByTable: Record<string, unknown[]> = {};
  for (const { table_name: tableName } of tables) {
    const { rows } = await pool.query(
      `SELECT to_jsonb(tenant_row) - 'status' AS fields
      FROM ${pg.escapeIdentifier(tableName)} AS tenant_row
      WHERE org_id = $1 ORDER BY fields`,
      [orgId],
    );
    rowsByTable[tableName] = rows;
  }
  return rowsByTable;
}

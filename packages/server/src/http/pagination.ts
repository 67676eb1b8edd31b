import { type SelectQueryBuilder, sql, type StringReference } from 'kysely';
import { z } from 'zod';

import {
  idSchema,
  type Page,
  type PageQuery,
  type TimeRange,
  type Timestamp,
  timestampSchema,
} from '@haulfinch/data';

import { isWithinRange } from '../database/isWithinRange';
import { HttpError } from './errors';

const CURSOR_SEPARATOR = '_';

/** A row's position in a list. `rank` orders rows with the same time and id. */
export type SortKey = [time: Timestamp, id: string, rank?: number];

const sortKeySchema = z.tuple([
  timestampSchema,
  idSchema,
  z.coerce.number().optional(),
]);

interface Ordering<Column> {
  timeColumn: Column;
  idColumn: Column;
  /** The `rank` of every row of the query. */
  rank?: number;
}

/**
 * Limits `query` to the rows of `range` after `cursor`, newest first. It selects
 * one row more than `limit`, by which `createPage` detects a next page.
 */
export function applyKeyset<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { cursor, limit, ...range }: PageQuery & TimeRange,
  { timeColumn, idColumn, rank = 0 }: Ordering<StringReference<Tables, Table>>,
): SelectQueryBuilder<Tables, Table, Row> {
  const orderedQuery = query
    .where(isWithinRange(timeColumn, range))
    .orderBy(sql.ref(timeColumn), 'desc')
    .orderBy(sql.ref(idColumn), 'desc')
    .limit(limit + 1);
  if (!cursor) return orderedQuery;

  const [time, id, cursorRank = 0] = parseCursor(cursor);
  return orderedQuery.where(
    sql`(${sql.ref(timeColumn)}, ${sql.ref(idColumn)})`,
    rank < cursorRank ? '<=' : '<',
    sql`(${time}, ${id})`,
  );
}

export function createPage<Row>(
  rows: Row[],
  { limit }: PageQuery,
  getSortKey: (row: Row) => SortKey,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (!lastItem || rows.length <= limit) return { items, nextCursor: null };
  return { items, nextCursor: createCursor(getSortKey(lastItem)) };
}

export function createCursor(sortKey: SortKey): string {
  return Buffer.from(sortKey.join(CURSOR_SEPARATOR)).toString('base64url');
}

function parseCursor(cursor: string): SortKey {
  const parts = Buffer.from(cursor, 'base64url')
    .toString()
    .split(CURSOR_SEPARATOR);
  const result = sortKeySchema.safeParse(parts);
  if (result.success) return result.data;
  throw new HttpError(400, {
    code: 'invalidCursor',
    message: 'This list could not be continued. Refresh it.',
  });
}

import { sql } from 'kysely';

import type { TimeRange } from '@haulfinch/data';

export function isWithinRange(
  timeColumn: string,
  { from = '-infinity', to = 'infinity' }: TimeRange,
) {
  return sql<boolean>`${sql.ref(timeColumn)} BETWEEN ${from} AND ${to}`;
}

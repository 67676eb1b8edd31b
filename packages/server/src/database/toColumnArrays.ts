/** Transposes `rows` into one array per key: the parameters of an `unnest`. */
export function toColumnArrays<Row>(
  rows: readonly Row[],
  keys: readonly (keyof Row)[],
): unknown[][] {
  return keys.map(key => rows.map(row => row[key]));
}

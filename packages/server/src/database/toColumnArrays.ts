/**
 * Transposes `rows` into one PostgreSQL array literal per key: the parameters
 * of an `unnest`. JSON's element syntax is also the literal's, and encoding it is
 * several times faster than pg's encoder. Not for free text: PostgreSQL does not
 * decode JSON's escapes of control characters. Numbers must be finite.
 */
export function toColumnArrays<Row>(
  rows: readonly Row[],
  keys: readonly (keyof Row)[],
): string[] {
  return keys.map(key => {
    const jsonArray = JSON.stringify(rows.map(row => row[key]));
    return `{${jsonArray.slice(1, -1)}}`;
  });
}

import { createImage, JPEG_FILE } from '../support/server/photoFixtures';

const NIL_ID = '00000000-0000-0000-0000-000000000000';

const NUMBERS = [
  0,
  1,
  -1,
  0.1,
  -40,
  85,
  90,
  -180,
  100,
  500,
  3600,
  1_000_000,
  2 ** 31 - 1,
  2 ** 31,
  2 ** 32 - 1,
  2 ** 32,
  2 ** 53,
  1e21,
  Number.MAX_VALUE,
  -Number.MAX_VALUE,
  Number.MIN_VALUE,
  -Number.MIN_VALUE,
];

const STRINGS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '\u200b',
  '\\u0000',
  'a\r\nb',
  `'"\\{,}%_$1`,
  '__proto__',
  'NULL',
  'NaN',
  'shockG',
  'lightLux',
  '🚚'.repeat(40),
  // NFKC expands this code point to 18.
  '\ufdfa'.repeat(40),
  `${'a'.repeat(241)}@test.example`,
  'a'.repeat(5000),
];

const TIMESTAMPS = [
  '0000-01-01T00:00:00Z',
  '1969-12-31T23:59:59.999Z',
  '1970-01-01T00:00:00Z',
  '2010-01-01T00:00:00Z',
  '2016-12-31T23:59:60Z',
  '2023-02-29T00:00:00Z',
  '2024-06-10T08:00:00+23:59',
  `2024-06-10T08:00:00.${'9'.repeat(200)}Z`,
  '2038-01-19T03:14:08Z',
  '9999-12-31T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  'infinity',
];

const CURSORS = [
  ...TIMESTAMPS.map(time => `${time}_${NIL_ID}`),
  ...['1', '-1e308', 'NaN', '\0', '1_1'].map(
    rank => `2030-01-01T00:00:00Z_${NIL_ID}_${rank}`,
  ),
  '2030-01-01T00:00:00Z_\0',
  '_',
].map(sortKey => Buffer.from(sortKey).toString('base64url'));

const FILES = [
  new Blob([]),
  new Blob(['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>']),
  JPEG_FILE.slice(0, -20),
  [JPEG_FILE, JPEG_FILE],
  new Blob([await createImage(1, 1).gif().toBuffer()]),
  new Blob([await createImage(8, 8).toColourspace('cmyk').tiff().toBuffer()]),
  new Blob([await createImage(1, 20_000).png().toBuffer()]),
  new Blob([await createImage(20_000, 3).png().toBuffer()]),
  // Wider than a JPEG can be.
  new Blob([await createImage(70_000, 1).png().toBuffer()]),
];

/** `undefined` omits the field. */
export const WRONG_TYPE_VALUES = [
  undefined,
  null,
  true,
  0,
  '',
  '\0',
  [],
  [null],
  ['a', 'b'],
  {},
  { toString: null, length: 1e9 },
];

/** Boundary values of the same kind as `value`. Many of them pass validation. */
export function getExtremeValues(key: string, value: unknown): unknown[] {
  if (key === 'cursor') return CURSORS;
  if (value instanceof Blob) return FILES;
  if (Array.isArray(value)) {
    return [0, 2, 500, 1000, 1001].map(length => Array(length).fill(value[0]));
  }
  if (typeof value === 'number') return NUMBERS;
  if (typeof value === 'boolean') return [!value];
  if (typeof value !== 'string') return [undefined, null, {}];
  if (/^\d{4}-\d\d-\d\dT/.test(value)) return TIMESTAMPS;
  if (/(^id|Id)s?$/.test(key)) {
    return [NIL_ID, value.toUpperCase(), value.toLowerCase(), `${value}\0`];
  }
  return STRINGS;
}

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseAdvertisement } from './parseAdvertisement';

function parseHex(hex) {
  return parseAdvertisement(Buffer.from(hex.replaceAll(' ', ''), 'hex'));
}

test('does not throw for arbitrary bytes', () => {
  const withCompanyId = fc
    .uint8Array({ minLength: 8, maxLength: 10 })
    .map(payload => Uint8Array.of(0xff, 0xff, ...payload));
  const byteStrings = fc.oneof(
    fc.uint8Array({ maxLength: 31, size: 'max' }),
    withCompanyId,
  );

  fc.assert(
    fc.property(byteStrings, bytes => {
      expect(() => parseAdvertisement(bytes)).not.toThrow();
    }),
    { seed: 1, numRuns: 5000 },
  );
});

test('parses every field', () => {
  expect(parseHex('ffff 0ab2c3d4e5f6 02 57 01')).toEqual({
    deviceId: '0AB2C3D4E5F6',
    model: 'T-200',
    batteryPct: 87,
    hasViolation: true,
    isUnconfigured: false,
  });
});

test.each([
  [
    'the unconfigured flag',
    'ffff a1b2c3d4e5f6 01 57 02',
    { isUnconfigured: true },
  ],
  ['an unknown model', 'ffff a1b2c3d4e5f6 07 57 00', { model: 'Model 7' }],
  ['battery 0', 'ffff a1b2c3d4e5f6 01 00 00', { batteryPct: 0 }],
])('parses %s', (_title, hex, expected) => {
  expect(parseHex(hex)).toMatchObject(expected);
});

test.each([
  ['another company id', '4c00 a1b2c3d4e5f6 01 57 00'],
  ['10 bytes', 'ffff a1b2c3d4e5f6 01 57'],
  ['12 bytes', 'ffff a1b2c3d4e5f6 01 57 00 00'],
  ['battery 101', 'ffff a1b2c3d4e5f6 01 65 00'],
])('ignores %s', (_title, hex) => {
  expect(parseHex(hex)).toBeNull();
});

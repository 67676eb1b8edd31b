import { expect, test } from 'vitest';

import {
  decodeConfiguration,
  decodeInfo,
  encodePayload,
} from './characteristics';

test('decodes Info and ignores unknown fields', () => {
  const bytes = Buffer.from(
    '{"fw":"2.4.1","model":"T-100","opHours":812,"hw":3}',
  );

  expect(decodeInfo(bytes)).toEqual({
    firmware: '2.4.1',
    model: 'T-100',
    operatingHours: 812,
  });
});

test('adjusts Info to the limits of the API', () => {
  const bytes = Buffer.from(
    `{"fw":"${'9'.repeat(50)}","model":"T-100\\u0000","opHours":812.7}`,
  );

  expect(decodeInfo(bytes)).toEqual({
    firmware: '9'.repeat(40),
    model: 'T-100',
    operatingHours: 812,
  });
});

test('rejects Info that is not JSON', () => {
  expect(() => decodeInfo(Buffer.from('{"fw":'))).toThrow(
    'invalid Info payload',
  );
});

test('removes 32-bit float noise from a threshold', () => {
  const bytes = Buffer.from(
    '{"thresholds":{"tempC":{"enabled":true,"max":8.100000381469727}},"loggingIntervalS":300}',
  );

  expect(decodeConfiguration(bytes).thresholds.tempC.max).toBe(8.1);
});

test.each(['', '{}', '{"thresholds":{},"loggingIntervalS":0}'])(
  'decodes Config %j as no configuration',
  text => {
    expect(decodeConfiguration(Buffer.from(text))).toBeNull();
  },
);

test('encodes Config without null thresholds', () => {
  const bytes = encodePayload({
    thresholds: { tempC: { enabled: true, min: -25, max: null } },
    loggingIntervalS: 300,
  });

  expect(Buffer.from(bytes).toString()).toBe(
    '{"thresholds":{"tempC":{"enabled":true,"min":-25}},"loggingIntervalS":300}',
  );
});

import { expect, test, vi } from 'vitest';

import { CONFIG_UUID, EVENTS_UUID } from '@haulfinch/tag-client';

import { encodeManufacturerData } from './encoding';
import { FakeTag } from './FakeTag';

const deviceId = 'A1B2C3D4E5F6';
const CONFIG_JSON =
  '{"thresholds":{"tempC":{"enabled":true,"min":2,"max":9.2}},"loggingIntervalS":300}';

test('advertises a new tag as unconfigured', () => {
  const bytes = encodeManufacturerData(new FakeTag({ deviceId }).state);

  expect(Buffer.from(bytes).toString('hex')).toBe('ffffa1b2c3d4e5f6015702');
});

test('splits an event that exceeds the payload length', () => {
  const tag = new FakeTag({ deviceId });
  tag.logEvent({ sensor: 'tempC', value: 9.2, ts: 1718000000 });

  const chunks = Array.from(tag.getNotifications(EVENTS_UUID, 20), bytes =>
    Buffer.from(bytes).toString(),
  );

  expect(chunks).toEqual([
    '{"seq":1,"sensor":"t',
    'empC","value":9.2,"t',
    's":1718000000}',
    '{"end":true}',
  ]);
});

test.each([
  [9.2, false],
  [9.3, true],
  [1.9, true],
])('sets hasViolation for the value %d to %s', (value, expected) => {
  const tag = new FakeTag({ deviceId, configuration: JSON.parse(CONFIG_JSON) });

  tag.logEvent({ sensor: 'tempC', value });

  expect(tag.state.hasViolation).toBe(expected);
});

test('reports the fields that a Config write changed', () => {
  const tag = new FakeTag({ deviceId, hasViolation: true });
  const listener = vi.fn();
  tag.onWrite(listener);

  tag.writeCharacteristic(CONFIG_UUID, Buffer.from(CONFIG_JSON));

  expect(listener.mock.calls).toMatchObject([
    [{ hasViolation: false, configuration: { loggingIntervalS: 300 } }],
  ]);
});

import { expect, test, vi } from 'vitest';

import { fakeBase64, FakeBleCentral } from '../../../dev/fakes/bluetooth';
import {
  buildEvents,
  createTestClient,
  DEVICE_ID,
  silentLogger,
} from '../../../dev/fakes/bluetooth/createTestClient';
import { createTagClient } from './createTagClient';

function createSpiedClient() {
  const createBleCentral = vi.fn(
    () => new FakeBleCentral({ os: 'android', getTags: () => [] }),
  );
  const client = createTagClient({
    createBleCentral,
    base64: fakeBase64,
    os: 'android',
    logger: silentLogger,
  });
  return { client, createBleCentral };
}

test('does not construct the central for calls that need no radio', () => {
  const { client, createBleCentral } = createSpiedClient();

  client.scanner.stop();
  client.scanner.getSightings();
  client.scanner.onSighting(vi.fn());

  expect(createBleCentral).not.toHaveBeenCalled();
});

test('constructs the central once', () => {
  const { client, createBleCentral } = createSpiedClient();

  client.onBluetoothStateChange(vi.fn());
  client.scanner.start();
  client.scanner.stop();

  expect(createBleCentral).toHaveBeenCalledOnce();
});

test.each(['android', 'ios'])(
  'reads 10,653 events from an instant radio on %s, on real timers',
  async os => {
    const { client, sink, options } = createTestClient(
      os,
      { events: buildEvents(10_653) },
      { isInstant: true },
    );

    await client.readOut(DEVICE_ID, sink, options);

    expect(sink.getSeqs()).toHaveLength(10_653);
  },
);

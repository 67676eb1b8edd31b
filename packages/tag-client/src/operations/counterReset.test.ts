import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import {
  buildEvents,
  createTestClient,
  DEVICE_ID,
} from '../../../../dev/fakes/bluetooth/createTestClient';
import { replaceNextStream } from '../../../../dev/fakes/bluetooth/replaceNextStream';
import { runUntilSettled } from '../../../../dev/fakes/bluetooth/runUntilSettled';

const STORED_LOG_TS = 1_718_000_000;
const EARLIER_TS = 1_717_000_000;
const LATER_TS = 1_719_000_000;
const YEAR_2096_TS = 4_000_000_000;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function runReadOut({ client, sink, options }) {
  return runUntilSettled(client.readOut(DEVICE_ID, sink, options));
}

describe.each(['android', 'ios'])('on %s', os => {
  async function createResetClient(storedEvents, eventsAfterReset) {
    const context = createTestClient(os, { events: storedEvents });
    await runReadOut(context);
    context.tag.update({ events: eventsAfterReset });
    return context;
  }

  test('detects a reset when the stream skips the highest stored seq and the next event has an earlier ts', async () => {
    const [first, , third] = buildEvents(3, EARLIER_TS);
    const context = await createResetClient(buildEvents(2, STORED_LOG_TS), [
      first,
      third,
    ]);

    await runReadOut(context);

    expect(context.sink.getSeqs(1)).toEqual([1, 3]);
  });

  test('does not fill a gap of an old epoch whose timestamps are in the future', async () => {
    const [first, , third] = buildEvents(3, YEAR_2096_TS);
    const context = await createResetClient(
      [first, third],
      buildEvents(3, LATER_TS),
    );

    await runReadOut(context);

    expect(context.sink.getSeqs(0)).toEqual([1, 3]);
  });

  test('fails when the counter is reset between the first and second stream', async () => {
    const [first, second, third] = buildEvents(3, 0);
    const context = await createResetClient(
      [first, third],
      buildEvents(1, LATER_TS),
    );
    replaceNextStream(context.tag, [first, second, third]);

    await expect(runReadOut(context)).rejects.toMatchObject({
      code: 'invalidData',
    });
  });
});

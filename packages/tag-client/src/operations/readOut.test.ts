import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import {
  buildEvents,
  createTestClient,
  DEVICE_ID,
} from '../../../../dev/fakes/bluetooth/createTestClient';
import { replaceNextStream } from '../../../../dev/fakes/bluetooth/replaceNextStream';
import { runUntilSettled } from '../../../../dev/fakes/bluetooth/runUntilSettled';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function runReadOut({ client, sink, options }) {
  return runUntilSettled(client.readOut(DEVICE_ID, sink, options));
}

describe.each(['android', 'ios'])('on %s', os => {
  async function createClientAfterReadOut(storedEvents, currentEvents) {
    const context = createTestClient(os, { events: storedEvents });
    await runReadOut(context);
    context.tag.update({ events: currentEvents });
    return context;
  }

  test('saves the snapshot and the completion of an empty log', async () => {
    const context = createTestClient(os);

    await runReadOut(context);

    expect(context.sink).toMatchObject({
      snapshots: [
        {
          info: { firmware: '2.4.1', model: 'T-100', operatingHours: 812 },
          configuration: null,
        },
      ],
      batches: [],
      completionCount: 1,
    });
  });

  test('skips events whose tagSeq is already stored', async () => {
    const context = await createClientAfterReadOut(
      buildEvents(3),
      buildEvents(5),
    );

    await runReadOut(context);

    expect(context.sink.getSeqs()).toEqual([1, 2, 3, 4, 5]);
  });

  test.each(['split', 'packed'])(
    'saves %s events in batches of at most 500',
    async framing => {
      const context = createTestClient(os, {
        events: buildEvents(1100),
        framing,
      });

      await runReadOut(context);

      expect(context.sink.batches.map(batch => batch.events.length)).toEqual([
        500, 500, 100,
      ]);
    },
  );

  test('saves each event once when the link drops in mid-stream', async () => {
    const context = createTestClient(os, { events: buildEvents(2000) });
    setTimeout(() => context.central.dropConnections(), 4000);

    await runReadOut(context);

    expect(context.sink.snapshots).toHaveLength(2);
    expect(context.sink.getSeqs()).toEqual(
      buildEvents(2000).map(event => event.seq),
    );
  });

  test('saves the received events after an abort, while timers are stopped', async () => {
    const { client, central, tag, sink, options, controller } =
      createTestClient(os);
    replaceNextStream(tag, buildEvents(2));
    const result = client.readOut(DEVICE_ID, sink, options);
    await vi.advanceTimersByTimeAsync(3000);

    controller.abort();

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    expect(sink.getSeqs()).toEqual([1, 2]);
    expect(central.connectionCount).toBe(0);
  });

  test('saves a partial batch before a stalled stream times out', async () => {
    const { client, tag, sink, options } = createTestClient(os);
    replaceNextStream(tag, buildEvents(2));

    void client.readOut(DEVICE_ID, sink, options);
    await vi.advanceTimersByTimeAsync(7000);

    expect(sink.getSeqs()).toEqual([1, 2]);
  });

  test('saves the events that precede 1 kB of invalid bytes', async () => {
    const context = createTestClient(os);
    replaceNextStream(context.tag, [...buildEvents(2), 'x'.repeat(1025)]);

    await expect(runReadOut(context)).rejects.toMatchObject({
      code: 'invalidData',
    });

    expect(context.sink.getSeqs()).toEqual([1, 2]);
  });

  test('completes when the tag disconnects after the end marker while the sink is busy', async () => {
    const context = createTestClient(os, { events: buildEvents(510) });
    vi.spyOn(context.sink, 'saveEvents').mockImplementationOnce(async batch => {
      await new Promise(resolve => setTimeout(resolve, 1000));
      context.central.dropConnections();
      context.sink.batches.push(batch);
    });

    await runReadOut(context);

    expect(context.sink.snapshots).toHaveLength(1);
    expect(context.sink.getSeqs()).toHaveLength(510);
  });

  test('ends with the error of the sink, without a retry', async () => {
    const context = createTestClient(os, { events: buildEvents(600) });
    const saveEvents = vi
      .spyOn(context.sink, 'saveEvents')
      .mockRejectedValue(new Error('disk full'));

    await expect(runReadOut(context)).rejects.toThrow('disk full');

    expect(saveEvents).toHaveBeenCalledOnce();
  });

  test.each([
    ['the highest seq has another ts', 4, [1, 2, 3, 4]],
    ['the stream ends below the highest seq', 2, [1, 2]],
  ])(
    'saves the whole log under the next epoch when %s',
    async (_title, eventCount, expectedSeqs) => {
      const context = await createClientAfterReadOut(
        buildEvents(3),
        buildEvents(eventCount, 1_719_000_000),
      );

      await runReadOut(context);

      expect(context.sink.getSeqs(0)).toEqual([1, 2, 3]);
      expect(context.sink.getSeqs(1)).toEqual(expectedSeqs);
    },
  );

  test('saves the intact events of a corrupt log after a counter reset', async () => {
    const [first, second] = buildEvents(2, 1_719_000_000);
    const context = await createClientAfterReadOut(buildEvents(6), [
      { ...first, value: null },
      second,
    ]);

    await expect(runReadOut(context)).rejects.toMatchObject({
      code: 'invalidData',
    });

    expect(context.sink.getSeqs(1)).toEqual([2]);
  });

  test('fills a gap although the stream never reaches the highest stored seq', async () => {
    const events = buildEvents(5);
    const context = await createClientAfterReadOut(
      [events[0], events[4]],
      events,
    );
    replaceNextStream(context.tag, events.slice(0, 3));
    setTimeout(() => context.tag.update({ distanceM: 80 }), 3000);

    await expect(runReadOut(context)).rejects.toMatchObject({
      code: 'tagLost',
    });

    expect(context.sink.getSeqs()).toEqual([1, 5, 2, 3]);
  });

  test('fills a gap from a second stream when the clock is invalid', async () => {
    const events = buildEvents(4, 0);
    const context = await createClientAfterReadOut(
      [events[0], events[2]],
      events,
    );

    await runReadOut(context);

    expect(context.sink.getSeqs()).toEqual([1, 3, 2, 4]);
  });

  test.each([
    ['is valid', 1_719_000_000],
    ['has restarted at 0', 0],
  ])(
    'does not fill a gap of the old epoch after a counter reset, when the clock %s',
    async (_title, firstTs) => {
      const [first, , third] = buildEvents(3);
      const context = await createClientAfterReadOut(
        [first, third],
        buildEvents(3, firstTs),
      );
      replaceNextStream(context.tag, buildEvents(2, firstTs));

      await runReadOut(context);

      expect(context.sink.getSeqs(0)).toEqual([1, 3]);
      expect(context.sink.getSeqs(1)).toEqual([1, 2, 3]);
    },
  );

  test.each([
    ['the tag overwrote the stored events', [4, 5]],
    ['the stream skips the highest stored seq', [1, 2, 4, 5]],
  ])('keeps the epoch when %s', async (_title, streamedSeqs) => {
    const events = buildEvents(5).filter(({ seq }) =>
      streamedSeqs.includes(seq),
    );
    const context = await createClientAfterReadOut(buildEvents(3), events);

    await runReadOut(context);

    expect(context.sink.getSeqs(0)).toEqual([1, 2, 3, 4, 5]);
  });
});

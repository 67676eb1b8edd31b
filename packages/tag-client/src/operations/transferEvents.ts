import type { Connection } from '../connection/Connection';
import type { NotificationQueue } from '../connection/NotificationQueue';
import { EventStreamParser } from '../payloads/EventStreamParser';
import { EVENTS_UUID } from '../protocol';
import { TagError } from '../TagError';
import type { ReadOutSink, StoredLog } from '../types';
import { EventBatcher } from './EventBatcher';
import { NewEventFilter } from './NewEventFilter';

/**
 * Streams the tag's log once, and saves the events that `storedLog` lacks.
 * On a counter reset it stops early and saves nothing.
 */
export async function transferEvents(
  connection: Connection,
  sink: ReadOutSink,
  storedLog: StoredLog,
  reportCount: (receivedCount: number) => void,
): Promise<{ isCounterReset: boolean }> {
  const parser = new EventStreamParser();
  const filter = new NewEventFilter(storedLog);
  const batcher = new EventBatcher(sink, storedLog.sequenceEpoch);
  let receivedCount = 0;

  function* parseChunks(chunks: Uint8Array[]) {
    for (const chunk of chunks) yield* parser.parseChunk(chunk);
  }

  async function consumeQueue(queue: NotificationQueue): Promise<void> {
    while (!parser.hasEnded) {
      reportCount(receivedCount);
      for (const event of parseChunks(await queue.takeChunks())) {
        receivedCount++;
        for (const newEvent of filter.acceptEvent(event)) {
          batcher.addEvent(newEvent);
          if (batcher.isFull) await batcher.saveBatch();
        }
        if (filter.isCounterReset) return;
      }
    }
    const isDamaged = parser.errorCount > 0;
    filter.acceptEndMarker({ isDamaged });
    if (isDamaged && !filter.isCounterReset) {
      throw new TagError(
        'invalidData',
        `the event stream is damaged: errorCount ${parser.errorCount}, receivedCount ${receivedCount}`,
      );
    }
  }

  try {
    await connection.monitorCharacteristic(EVENTS_UUID, consumeQueue);
  } finally {
    await batcher.saveBatch();
  }
  return { isCounterReset: filter.isCounterReset };
}

import type { Connection } from '../connection/Connection';
import type { NotificationQueue } from '../connection/NotificationQueue';
import { EventStreamParser } from '../payloads/EventStreamParser';
import { EVENTS_UUID } from '../protocol';
import { TagError } from '../TagError';
import type { EventBatcher } from './EventBatcher';
import type { NewEventFilter } from './NewEventFilter';

/**
 * Streams the tag's log once, and saves the events that `filter` accepts,
 * however the stream ends. Stops early once `filter` has a `restartReason`.
 */
export async function transferEvents(
  connection: Connection,
  filter: NewEventFilter,
  batcher: EventBatcher,
  reportCount: (receivedCount: number) => void,
): Promise<void> {
  const parser = new EventStreamParser();
  let receivedCount = 0;

  function* parseChunks(chunks: Uint8Array[]) {
    for (const chunk of chunks) yield* parser.parseChunk(chunk);
  }

  async function consumeQueue(queue: NotificationQueue): Promise<void> {
    while (!parser.hasEnded) {
      reportCount(receivedCount);
      if (batcher.isOverdue(queue.elapsedMs)) await batcher.saveBatch();
      for (const event of parseChunks(await queue.takeChunks())) {
        receivedCount++;
        if (filter.acceptEvent(event)) batcher.addEvent(event, queue.elapsedMs);
        if (filter.restartReason) return;
        if (batcher.isFull) await batcher.saveBatch();
      }
    }
    const isCorrupt = parser.errorCount > 0;
    filter.acceptEndMarker({ isCorrupt });
    if (isCorrupt && !filter.restartReason) {
      throw new TagError(
        'invalidData',
        `the event stream is corrupt: errorCount ${parser.errorCount}, receivedCount ${receivedCount}`,
      );
    }
  }

  try {
    await connection.monitorCharacteristic(EVENTS_UUID, consumeQueue);
  } finally {
    await batcher.saveBatch();
  }
}

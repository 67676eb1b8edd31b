import type { Operation } from '../connection/Operation';
import { TagError } from '../TagError';
import type { ReadOutSink, StoredLog, TagInfo } from '../types';
import { EventBatcher } from './EventBatcher';
import { NewEventFilter } from './NewEventFilter';
import { readConfiguration, readInfo } from './readCharacteristics';
import { transferEvents } from './transferEvents';

export async function readOut(
  operation: Operation,
  sink: ReadOutSink,
): Promise<TagInfo> {
  let result = await readTag(operation, sink, null);
  if (result.restartReason) {
    const { restartReason, sequenceEpoch } = result;
    const knownEpoch =
      restartReason === 'counterReset' ? sequenceEpoch + 1 : sequenceEpoch;
    // On the same connection, the rest of the first stream could mix with the second.
    await operation.closeConnection();
    result = await readTag(operation, sink, knownEpoch);
  }
  if (result.restartReason) {
    throw new TagError('invalidData', 'seq was reset during the read-out');
  }
  await sink.saveCompletion();
  return result.info;
}

/** `knownEpoch` is the epoch that an earlier stream has established. */
function readTag(
  operation: Operation,
  sink: ReadOutSink,
  knownEpoch: number | null,
) {
  return operation.runStep(async connection => {
    const info = await readInfo(connection);
    const configuration = await readConfiguration(connection);
    await sink.saveSnapshot({ info, configuration });

    const storedLog = advanceEpoch(sink.getStoredLog(), knownEpoch ?? 0);
    const { sequenceEpoch } = storedLog;
    const filter = new NewEventFilter(storedLog, knownEpoch !== null);
    const batcher = new EventBatcher(sink, sequenceEpoch);
    await transferEvents(connection, filter, batcher, receivedCount =>
      operation.reportProgress({ step: 'reading', receivedCount }),
    );
    return { info, sequenceEpoch, restartReason: filter.restartReason };
  });
}

/** The sink learns of a new epoch only with that epoch's first batch. */
function advanceEpoch(storedLog: StoredLog, minEpoch: number): StoredLog {
  if (storedLog.sequenceEpoch >= minEpoch) return storedLog;
  return {
    sequenceEpoch: minEpoch,
    storedSeqRanges: [],
    highestSeqOccurredAt: null,
  };
}

import type { Connection } from '../connection/Connection';
import type { Operation } from '../connection/Operation';
import { TagError } from '../TagError';
import type { ReadOutSink, StoredLog, TagInfo } from '../types';
import { readConfiguration, readInfo } from './readCharacteristics';
import { transferEvents } from './transferEvents';

export async function readOut(
  operation: Operation,
  sink: ReadOutSink,
): Promise<TagInfo> {
  async function readTag(connection: Connection, minEpoch: number) {
    const info = await readInfo(connection);
    const configuration = await readConfiguration(connection);
    await sink.saveSnapshot({ info, configuration });

    const storedLog = advanceEpoch(sink.getStoredLog(), minEpoch);
    const { isCounterReset } = await transferEvents(
      connection,
      sink,
      storedLog,
      receivedCount =>
        operation.reportProgress({ step: 'reading', receivedCount }),
    );
    return { info, isCounterReset, sequenceEpoch: storedLog.sequenceEpoch };
  }

  let result = await operation.runStep(connection => readTag(connection, 0));
  if (result.isCounterReset) {
    // Events skipped as stored were not kept, so the log is streamed again. On
    // the same connection, the rest of the first stream could mix with it.
    const nextEpoch = result.sequenceEpoch + 1;
    await operation.closeConnection();
    result = await operation.runStep(connection =>
      readTag(connection, nextEpoch),
    );
  }
  if (result.isCounterReset) {
    throw new TagError('invalidData', 'seq was reset twice in one read-out');
  }
  await sink.saveCompletion();
  return result.info;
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

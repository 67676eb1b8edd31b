import { mergeSeqRanges, type SeqRange } from '@haulfinch/data';
import type { EventBatch, ReadOutSink } from '@haulfinch/tag-client';

/** Holds a reused tag's events in `batches` until the tag is registered. */
export function createSetupSink(): {
  sink: ReadOutSink;
  batches: EventBatch[];
} {
  const batches: EventBatch[] = [];
  let storedSeqRanges: SeqRange[] = [];

  const sink: ReadOutSink = {
    getStoredLog: () => ({
      sequenceEpoch: 0,
      storedSeqRanges,
      highestSeqOccurredAt: batches.at(-1)?.events.at(-1)?.occurredAt ?? null,
    }),
    saveSnapshot: () => Promise.resolve(),
    saveEvents(batch) {
      batches.push(batch);
      storedSeqRanges = mergeSeqRanges([
        ...storedSeqRanges,
        ...batch.events.map(({ tagSeq }): SeqRange => [tagSeq, tagSeq]),
      ]);
      return Promise.resolve();
    },
    saveCompletion: () => Promise.resolve(),
  };
  return { sink, batches };
}

import { getHighestSeq, mergeSeqRanges } from '@haulfinch/data';
import type {
  EventBatch,
  ReadOutSink,
  StoredLog,
  TagSnapshot,
} from '@haulfinch/tag-client';

/** Keeps everything that a read-out saves, duplicates included. */
export class FakeReadOutSink implements ReadOutSink {
  readonly snapshots: TagSnapshot[] = [];
  readonly batches: EventBatch[] = [];
  completionCount = 0;

  async saveSnapshot(snapshot: TagSnapshot) {
    this.snapshots.push(snapshot);
  }

  async saveEvents(batch: EventBatch) {
    this.batches.push(batch);
  }

  async saveCompletion() {
    this.completionCount++;
  }

  getStoredLog(): StoredLog {
    const sequenceEpoch = this.batches.at(-1)?.sequenceEpoch ?? 0;
    const events = this.getEvents(sequenceEpoch);
    const storedSeqRanges = mergeSeqRanges(
      events.map(({ tagSeq }) => [tagSeq, tagSeq]),
    );
    const highestSeq = getHighestSeq(storedSeqRanges);
    const highestEvent = events.find(event => event.tagSeq === highestSeq);
    return {
      sequenceEpoch,
      storedSeqRanges,
      highestSeqOccurredAt: highestEvent?.occurredAt ?? null,
    };
  }

  getEvents(sequenceEpoch = 0) {
    return this.batches
      .filter(batch => batch.sequenceEpoch === sequenceEpoch)
      .flatMap(batch => batch.events);
  }

  getSeqs(sequenceEpoch = 0): number[] {
    return this.getEvents(sequenceEpoch).map(event => event.tagSeq);
  }
}

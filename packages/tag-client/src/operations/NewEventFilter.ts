import { containsSeq, type EventInput, getHighestSeq } from '@haulfinch/data';

import type { StoredLog } from '../types';

/**
 * Selects the events of a stream that are not stored, and detects a counter
 * reset. Which epoch the stream belongs to is unknown until it reaches the
 * highest stored `tagSeq`, so events that fill a gap below it are withheld.
 */
export class NewEventFilter {
  private epochStatus: 'unverified' | 'verified' | 'reset';
  private readonly highestSeq: number;
  private readonly withheldEvents: EventInput[] = [];
  private previousEvent: EventInput | null = null;

  constructor(private readonly storedLog: StoredLog) {
    const highestSeq = getHighestSeq(storedLog.storedSeqRanges);
    this.highestSeq = highestSeq ?? 0;
    this.epochStatus = highestSeq === null ? 'verified' : 'unverified';
  }

  get isCounterReset(): boolean {
    return this.epochStatus === 'reset';
  }

  /** Takes events in ascending order. Returns those that can be saved now. */
  acceptEvent(event: EventInput): EventInput[] {
    if (this.epochStatus === 'unverified' && event.tagSeq >= this.highestSeq) {
      this.epochStatus = this.matchesStoredLog(event) ? 'verified' : 'reset';
    }
    this.previousEvent = event;
    if (!containsSeq(this.storedLog.storedSeqRanges, event.tagSeq)) {
      this.withheldEvents.push(event);
    }
    return this.epochStatus === 'verified' ? this.withheldEvents.splice(0) : [];
  }

  /** An empty stream needs no new epoch yet. */
  acceptEndMarker({ isDamaged }: { isDamaged: boolean }): void {
    if (this.epochStatus !== 'unverified' || !this.previousEvent) return;
    // The damage can hide the highest stored event, so only a later time counts.
    const storedAt = this.storedLog.highestSeqOccurredAt ?? '';
    if (!isDamaged || this.previousEvent.occurredAt > storedAt) {
      this.epochStatus = 'reset';
    }
  }

  /** `event` is the first one at or above the highest stored `tagSeq`. */
  private matchesStoredLog({ tagSeq, occurredAt }: EventInput): boolean {
    const storedAt = this.storedLog.highestSeqOccurredAt;
    if (storedAt === null) return true;
    if (tagSeq === this.highestSeq) return occurredAt === storedAt;
    // The tag has overwritten every stored event with newer ones.
    if (!this.previousEvent) return true;
    // The stream skips that `tagSeq`. In the same log, its neighbours enclose it.
    return this.previousEvent.occurredAt <= storedAt && storedAt <= occurredAt;
  }
}

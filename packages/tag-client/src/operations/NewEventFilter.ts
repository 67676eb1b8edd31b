import {
  containsSeq,
  type EventInput,
  getHighestSeq,
  isClockInvalid,
} from '@haulfinch/data';

import type { StoredLog } from '../types';

/**
 * Selects the events of a stream that are not stored, and detects a counter
 * reset. The stream's epoch is unknown until it reaches the highest stored
 * `tagSeq`. An event that fills a gap below it is accepted if its time places
 * it in the stored log, and is otherwise deferred to a second stream.
 */
export class NewEventFilter {
  private epochStatus: 'unverified' | 'verified' | 'reset';
  private readonly highestSeq: number;
  private hasDeferredEvents = false;
  private previousEvent: EventInput | null = null;

  /** @param isEpochKnown Whether an earlier stream has established the epoch. */
  constructor(
    private readonly storedLog: StoredLog,
    private readonly isEpochKnown: boolean,
  ) {
    const highestSeq = getHighestSeq(storedLog.storedSeqRanges);
    this.highestSeq = highestSeq ?? 0;
    this.epochStatus = highestSeq === null ? 'verified' : 'unverified';
  }

  /** Why the log must be streamed again: skipped events are not kept in memory. */
  get restartReason(): 'counterReset' | 'deferredEvents' | null {
    if (this.epochStatus === 'unverified') return null;
    if (this.epochStatus === 'reset') return 'counterReset';
    return this.hasDeferredEvents ? 'deferredEvents' : null;
  }

  /** Takes events in ascending order. Returns whether `event` is to be saved. */
  acceptEvent(event: EventInput): boolean {
    if (this.epochStatus === 'unverified' && event.tagSeq >= this.highestSeq) {
      this.epochStatus = this.matchesStoredLog(event) ? 'verified' : 'reset';
    }
    this.previousEvent = event;
    if (containsSeq(this.storedLog.storedSeqRanges, event.tagSeq)) return false;
    if (this.epochStatus !== 'unverified')
      return this.epochStatus === 'verified';
    if (this.isEpochKnown || this.precedesHighestStoredEvent(event))
      return true;
    this.hasDeferredEvents = true;
    return false;
  }

  /** An empty stream needs no new epoch yet. */
  acceptEndMarker({ isCorrupt }: { isCorrupt: boolean }): void {
    if (this.epochStatus !== 'unverified' || !this.previousEvent) return;
    // Corruption can hide the highest stored event, so only a later time counts.
    const storedAt = this.storedLog.highestSeqOccurredAt ?? '';
    if (!isCorrupt || this.previousEvent.occurredAt > storedAt) {
      this.epochStatus = 'reset';
    }
  }

  /** With a valid clock, every event after a reset is later than the stored log. */
  private precedesHighestStoredEvent({ occurredAt }: EventInput): boolean {
    const storedAt = this.storedLog.highestSeqOccurredAt;
    if (storedAt === null || occurredAt > storedAt) return false;
    const nowMs = Date.now();
    return (
      !isClockInvalid(occurredAt, nowMs) && !isClockInvalid(storedAt, nowMs)
    );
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

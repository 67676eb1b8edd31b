import type { EventInput } from '@haulfinch/data';

import type { ReadOutSink } from '../types';

const MAX_BATCH_SIZE = 500;
/** Bounds how long a slow or stalled stream delays the alert for a violation. */
const MAX_BATCH_AGE_MS = 4000;

/**
 * Collects the new events of one epoch, and saves them in batches. `elapsedMs`
 * is the time since the stream started.
 */
export class EventBatcher {
  private readonly events: EventInput[] = [];
  private dueAtMs = Infinity;

  constructor(
    private readonly sink: ReadOutSink,
    private readonly sequenceEpoch: number,
  ) {}

  get isFull(): boolean {
    return this.events.length >= MAX_BATCH_SIZE;
  }

  isOverdue(elapsedMs: number): boolean {
    return elapsedMs >= this.dueAtMs;
  }

  addEvent(event: EventInput, elapsedMs: number): void {
    if (this.events.length === 0) this.dueAtMs = elapsedMs + MAX_BATCH_AGE_MS;
    this.events.push(event);
  }

  /** A batch that the sink rejects is not offered again. */
  async saveBatch(): Promise<void> {
    const events = this.events.splice(0);
    this.dueAtMs = Infinity;
    if (events.length === 0) return;
    await this.sink.saveEvents({ sequenceEpoch: this.sequenceEpoch, events });
  }
}

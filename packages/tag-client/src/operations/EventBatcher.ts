import type { EventInput } from '@haulfinch/data';

import type { ReadOutSink } from '../types';

const MAX_BATCH_SIZE = 500;

/** Collects the new events of one epoch, and saves them in batches. */
export class EventBatcher {
  private readonly events: EventInput[] = [];

  constructor(
    private readonly sink: ReadOutSink,
    private readonly sequenceEpoch: number,
  ) {}

  get isFull(): boolean {
    return this.events.length >= MAX_BATCH_SIZE;
  }

  addEvent(event: EventInput): void {
    this.events.push(event);
  }

  /** A batch that the sink rejects is not offered again. */
  async saveBatch(): Promise<void> {
    const events = this.events.splice(0);
    if (events.length === 0) return;
    await this.sink.saveEvents({ sequenceEpoch: this.sequenceEpoch, events });
  }
}

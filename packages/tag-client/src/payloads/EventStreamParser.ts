import type { EventInput } from '@haulfinch/data';

import { JsonStreamParser } from './JsonStreamParser';
import { eventStreamPayloadSchema } from './schemas';

/** Parses the Events stream into events with ascending `tagSeq`. */
export class EventStreamParser {
  hasEnded = false;
  private readonly parser = new JsonStreamParser(eventStreamPayloadSchema);
  private outOfOrderCount = 0;
  private previousEvent: EventInput | null = null;

  /** How many parts of the stream were skipped as damaged. */
  get errorCount(): number {
    return this.parser.errorCount + this.outOfOrderCount;
  }

  /** Ignores the bytes after the end marker. */
  *parseChunk(bytes: Uint8Array): Generator<EventInput> {
    if (this.hasEnded) return;
    for (const payload of this.parser.parseChunk(bytes)) {
      if ('end' in payload) {
        this.hasEnded = true;
        return;
      }
      if (this.acceptEvent(payload)) yield payload;
    }
  }

  /** The log is sent oldest first, so `seq` ascends unless it lost digits. */
  private acceptEvent(event: EventInput): boolean {
    const previous = this.previousEvent;
    if (previous && event.tagSeq <= previous.tagSeq) {
      const isRepetition = JSON.stringify(event) === JSON.stringify(previous);
      if (!isRepetition) this.outOfOrderCount++;
      return false;
    }
    this.previousEvent = event;
    return true;
  }
}

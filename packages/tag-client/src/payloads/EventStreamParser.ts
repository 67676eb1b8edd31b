import type { EventInput } from '@haulfinch/data';

import { JsonStreamParser } from './JsonStreamParser';
import { eventStreamPayloadSchema } from './schemas';

/** Parses the Events stream into events, skipping the corrupt ones. */
export class EventStreamParser {
  hasEnded = false;
  private readonly parser = new JsonStreamParser(eventStreamPayloadSchema);
  private outOfOrderCount = 0;
  private outOfOrderEvent: EventInput | null = null;
  private previousEvent: EventInput | null = null;

  /** How many parts of the stream were skipped as corrupt. */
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
      yield* this.acceptEvent(payload);
    }
  }

  /** The log is sent oldest first, so `seq` ascends unless it is corrupt. */
  private acceptEvent(event: EventInput): EventInput[] {
    const { previousEvent, outOfOrderEvent } = this;
    this.outOfOrderEvent = null;
    if (!previousEvent || event.tagSeq > previousEvent.tagSeq) {
      this.previousEvent = event;
      return [event];
    }
    // Two in sequence show that the corrupt `seq` was the high one before them.
    if (outOfOrderEvent?.tagSeq === event.tagSeq - 1) {
      this.previousEvent = event;
      return [outOfOrderEvent, event];
    }
    if (JSON.stringify(event) !== JSON.stringify(previousEvent)) {
      this.outOfOrderCount++;
      this.outOfOrderEvent = event;
    }
    return [];
  }
}

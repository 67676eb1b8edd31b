import { Buffer } from 'buffer';

import type { EventInput } from '@haulfinch/data';

import { TagError } from '../TagError';
import { parseJson } from './json';
import { endMarkerSchema, eventPayloadSchema } from './schemas';

const MAX_OBJECT_LENGTH = 1024;

/**
 * Parses the Events byte stream, however it is split into notifications. It
 * resumes after damaged bytes, so one bad record does not cost those after it.
 */
export class EventStreamParser {
  hasEnded = false;
  /** How many parts of the stream were skipped as damaged. */
  errorCount = 0;
  private pendingText = '';
  private previousEvent: EventInput | null = null;

  /** Throws `invalidData` after 1 kB without a complete object. */
  *parseChunk(bytes: Uint8Array): Generator<EventInput> {
    // The known fields are ASCII, and Latin-1 can be split at any byte.
    const text = Buffer.from(bytes).toString('latin1');
    let offset = 0;
    while (offset < text.length && !this.hasEnded) {
      const braceIndex = text.indexOf('}', offset);
      const endOffset = braceIndex === -1 ? text.length : braceIndex + 1;
      this.pendingText += text.slice(offset, endOffset);
      offset = endOffset;
      if (this.pendingText.length > MAX_OBJECT_LENGTH) {
        throw new TagError(
          'invalidData',
          `no complete object in ${MAX_OBJECT_LENGTH} bytes of the event stream`,
        );
      }
      if (braceIndex === -1) return;

      const payload = parseJson(this.pendingText) ?? this.recoverPayload();
      // The brace can belong to a string or nested object of an unknown field.
      if (payload === undefined) continue;
      this.pendingText = '';
      const event = this.acceptPayload(payload);
      if (event) yield event;
    }
  }

  /** Finds an intact event or end marker that follows damaged bytes. */
  private recoverPayload(): unknown {
    const payload = parseJson(
      this.pendingText.slice(this.pendingText.lastIndexOf('{')),
    );
    const isIntact =
      eventPayloadSchema.safeParse(payload).success ||
      endMarkerSchema.safeParse(payload).success;
    if (!isIntact) return undefined;
    this.errorCount++;
    return payload;
  }

  private acceptPayload(payload: unknown): EventInput | null {
    const event = eventPayloadSchema.safeParse(payload).data;
    if (event) return this.acceptEvent(event);
    if (endMarkerSchema.safeParse(payload).success) this.hasEnded = true;
    else this.errorCount++;
    return null;
  }

  /** The log is sent oldest first, so `seq` ascends unless it lost digits. */
  private acceptEvent(event: EventInput): EventInput | null {
    const previous = this.previousEvent;
    if (previous && event.tagSeq <= previous.tagSeq) {
      const isRepetition = JSON.stringify(event) === JSON.stringify(previous);
      if (!isRepetition) this.errorCount++;
      return null;
    }
    this.previousEvent = event;
    return event;
  }
}

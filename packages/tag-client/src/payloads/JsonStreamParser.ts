import { Buffer } from 'buffer';
import type { z } from 'zod';

import { TagError } from '../TagError';
import { parseJson } from './json';

const MAX_OBJECT_LENGTH = 1024;

/**
 * Parses a byte stream of JSON objects, however it is split into notifications.
 * It resumes after corrupt bytes, so later objects are still parsed.
 */
export class JsonStreamParser<Payload> {
  /** How many parts of the stream were skipped as corrupt. */
  errorCount = 0;
  private pendingText = '';

  constructor(private readonly schema: z.ZodType<Payload>) {}

  /** Throws `invalidData` after 1 kB without a complete object. */
  *parseChunk(bytes: Uint8Array): Generator<Payload> {
    // The known fields are ASCII, and Latin-1 can be split at any byte.
    const text = Buffer.from(bytes).toString('latin1');
    let offset = 0;
    while (offset < text.length) {
      const braceIndex = text.indexOf('}', offset);
      const endOffset = braceIndex === -1 ? text.length : braceIndex + 1;
      this.pendingText += text.slice(offset, endOffset);
      offset = endOffset;
      if (this.pendingText.length > MAX_OBJECT_LENGTH) {
        throw new TagError(
          'invalidData',
          `no complete object in ${MAX_OBJECT_LENGTH} bytes of the stream`,
        );
      }
      if (braceIndex === -1) return;

      const object = parseJson(this.pendingText) ?? this.recoverObject();
      // The brace can belong to a string or nested object of an unknown field.
      if (object === undefined) continue;
      this.pendingText = '';
      const result = this.schema.safeParse(object);
      if (result.success) yield result.data;
      else this.errorCount++;
    }
  }

  /** Finds an intact object that follows corrupt bytes. */
  private recoverObject(): unknown {
    const object = parseJson(
      this.pendingText.slice(this.pendingText.lastIndexOf('{')),
    );
    if (!this.schema.safeParse(object).success) return undefined;
    this.errorCount++;
    return object;
  }
}

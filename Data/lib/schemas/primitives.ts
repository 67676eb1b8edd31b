import { z } from 'zod';

import { toTimestamp } from '../time';

/** The upper bound of PostgreSQL's `integer`. */
export const MAX_INT32 = 2 ** 31 - 1;
export const MAX_NAME_LENGTH = 40;

const MAX_EMAIL_LENGTH = 254;
export const MAX_EPOCH_MS = Date.UTC(9999, 11, 31);
const NORMALIZED_TIME_PATTERN = /\.\d{3}Z$/;

export const idSchema = z.guid().toLowerCase();

export const countSchema = z.int().min(0).max(MAX_INT32);

/** Accepts any UTC offset and normalises the value to a `Timestamp`. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isSupportedTime, {
    error: 'must be between 1970 and 9999',
    abort: true,
  })
  .overwrite(normalizeTimestamp);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, 'This e-mail address is too long')
  .regex(z.regexes.html5Email, 'Enter an e-mail address like name@company.com');

/** Trimmed text that PostgreSQL can store. `maxLength` counts code points. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine(
      text => hasAtMostCodePoints(text, maxLength),
      `Use at most ${maxLength} characters`,
    )
    .refine(isStorableText, 'Remove the invisible or damaged characters');
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH)
  .min(1, { error: 'Enter a name', abort: true })
  .refine(name => /[^\s\p{Cf}]/u.test(name), 'Enter a name')
  .refine(name => !/\p{Cc}/u.test(name), 'Use one line of plain text');

function isSupportedTime(text: string): boolean {
  const epochMs = Date.parse(text);
  return epochMs >= 0 && epochMs <= MAX_EPOCH_MS;
}

/** Skips the formatting, the slowest step of validating an event, where it can. */
function normalizeTimestamp(text: string): string {
  return NORMALIZED_TIME_PATTERN.test(text)
    ? text
    : toTimestamp(Date.parse(text));
}

function hasAtMostCodePoints(text: string, maxCount: number): boolean {
  // A code point is at most two code units, so longer text needs no iteration.
  return text.length <= 2 * maxCount && Array.from(text).length <= maxCount;
}

/** PostgreSQL rejects NUL, and UTF-8 cannot encode a lone surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/\p{Cs}/u.test(text);
}

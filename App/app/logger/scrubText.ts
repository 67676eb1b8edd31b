/** Bounds the cost of the patterns below, and the size of a log line. */
const MAX_TEXT_LENGTH = 2000;

/** Applied in order: a later pattern can match a part of an earlier one. */
const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/\{\s*\\?"[\s\S]*/g, '[json]'],
  // A query that is not percent-encoded can contain spaces.
  [/\?[\w%.[\]-]+=.*/g, '?[query]'],
  [/\bBearer\s+\S+|[\w-]{43,}/gi, '[token]'],
  [/[^\s@<>"(]+(?:@|%40)[^\s@<>"),]+/g, '[email]'],
  [/\b\d{1,3}(?:\.\d{1,3}){3}\b/g, '[ip]'],
  [/\b(?:[\da-f]{1,4}:){7}[\da-f]{1,4}\b/gi, '[ip]'],
  [/(?:\b[\da-f][\da-f:]*|\B)::[\da-f:]+\b/gi, '[ip]'],
  [/\b(?:lat|lng|latitude|longitude)\W{1,4}\d+(?:\.\d+)?/gi, '[position]'],
  // The lookbehind excludes the seconds of a timestamp.
  [/-?\b(?<!\d:)\d{1,3}\.\d{3,}/g, '[position]'],
  [/\b\d{3} ?\d{3}\b/g, '[code]'],
];

/** Removes credentials and personal data from a log line or an error message. */
export function scrubText(text: string): string {
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    truncateText(text),
  );
}

/** Drops the last word whole, since no pattern matches half a token. */
function truncateText(text: string): string {
  if (text.length <= MAX_TEXT_LENGTH) return text;
  return text.slice(0, MAX_TEXT_LENGTH).replace(/\S*$/, '[truncated]');
}

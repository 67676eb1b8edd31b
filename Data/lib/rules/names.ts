import { MAX_NAME_LENGTH } from '../schemas/primitives';

/** Two names are the same name when their keys are equal. */
export function getNameKey(name: string): string {
  // JavaScript has no case folding; this round trip maps "ẞ" and "ß" to "ss".
  return name
    .normalize('NFKC')
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Appends `suffix`, shortening `name` so that the result is a valid name. */
export function appendNameSuffix(name: string, suffix: string): string {
  const maxPrefixLength = MAX_NAME_LENGTH - suffix.length - 1;
  const prefix = Array.from(name).slice(0, maxPrefixLength).join('').trimEnd();
  return `${prefix} ${suffix}`;
}

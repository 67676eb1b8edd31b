import { TagError } from '@haulfinch/tag-client';

/** Unlike a lost link, a corrupt record can fail every read-out of a tag. */
export function isCorruptDataError(error: unknown): boolean {
  return error instanceof TagError && error.code === 'invalidData';
}

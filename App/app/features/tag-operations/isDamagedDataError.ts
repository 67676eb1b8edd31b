import { TagError } from '@haulfinch/tag-client';

/** Unlike a lost link, a damaged record can fail every read-out of a tag. */
export function isDamagedDataError(error: unknown): boolean {
  return error instanceof TagError && error.code === 'invalidData';
}

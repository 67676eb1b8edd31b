import { randomBytes, randomInt } from 'node:crypto';

import { v7 as createId } from 'uuid';

/** Half of the range of a UUID's 32-bit counter, so that it cannot overflow. */
const MAX_INITIAL_COUNTER = 2 ** 31;

/**
 * Returns a generator of ascending UUIDs (version 7) for the rows of one batch.
 * It draws random bytes once: a draw per id costs more than validating the row.
 */
export function createIdGenerator(nowMs: number): () => string {
  const random = randomBytes(16);
  let counter = randomInt(MAX_INITIAL_COUNTER);
  return () => createId({ msecs: nowMs, seq: counter++, random });
}

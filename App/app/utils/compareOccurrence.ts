import type { Timestamp } from '@haulfinch/data';

interface Occurrence {
  occurredAt: Timestamp;
}

/** Orders oldest first. */
export function compareOccurrence(left: Occurrence, right: Occurrence): number {
  return (
    Number(left.occurredAt > right.occurredAt) -
    Number(left.occurredAt < right.occurredAt)
  );
}

import type { EventKey } from '../schemas/event';
import type { Tag } from '../schemas/tag';
import { isClockInvalid } from './clock';
import { getHighestSeq } from './seqRanges';

// A phone with an outdated tag record cannot see that the tag's counter was
// reset, and names the wrong epoch. So each batch carries an anchor: an event of
// the same log, by which the server finds the epoch that the batch belongs to.

interface AnchoredBatch {
  sequenceEpoch: number;
  anchorEvent: EventKey;
  events: readonly EventKey[];
}

export interface EpochResolution {
  sequenceEpoch: number;
  /** The batch's events that are stored already, under any epoch. */
  storedSeqs: ReadonlySet<number>;
}

/** The last event known of the log that `batch` continues, or else its first. */
export function getAnchorEvent(
  tag: Tag,
  batch: Omit<AnchoredBatch, 'anchorEvent'>,
): EventKey | undefined {
  const tagSeq = getHighestSeq(tag.storedSeqRanges);
  const occurredAt = tag.highestSeqOccurredAt;
  const isNewLog = batch.sequenceEpoch > tag.sequenceEpoch;
  if (isNewLog || tagSeq === null || occurredAt === null)
    return batch.events[0];
  return { tagSeq, occurredAt };
}

/** `storedEvents` must include all that share a `tagSeq` with the batch or anchor. */
export function resolveSequenceEpoch(
  batch: AnchoredBatch,
  storedEvents: readonly (EventKey & { sequenceEpoch: number })[],
  nowMs: number,
): EpochResolution {
  const timesBySeq = new Map(
    [batch.anchorEvent, ...batch.events].map(event => [
      event.tagSeq,
      event.occurredAt,
    ]),
  );
  const otherLogEpochs = new Set<number>();
  const storedSeqs = new Set<number>();
  let { sequenceEpoch } = batch;

  for (const stored of storedEvents) {
    const occurredAt = timesBySeq.get(stored.tagSeq);
    if (occurredAt === undefined) continue;
    if (occurredAt !== stored.occurredAt) {
      otherLogEpochs.add(stored.sequenceEpoch);
      continue;
    }
    sequenceEpoch = Math.max(sequenceEpoch, stored.sequenceEpoch);
    // A clock that restarts with the counter repeats its times in every log.
    if (!isClockInvalid(occurredAt, nowMs)) storedSeqs.add(stored.tagSeq);
  }
  while (otherLogEpochs.has(sequenceEpoch)) sequenceEpoch++;
  return { sequenceEpoch, storedSeqs };
}

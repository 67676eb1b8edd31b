import type pg from 'pg';

import {
  type EpochResolution,
  resolveSequenceEpoch,
  type Tag,
} from '@haulfinch/data';

import { findStoredEvents } from './findStoredEvents';
import type { EventBatch } from './types';

/** No phone's tag record is more counter resets behind than this. */
const MAX_COMPARED_EPOCH_COUNT = 16;

/**
 * Finds the batch's epoch and all of its duplicates, which cannot change while
 * `tag` is locked. A batch without an anchor is deduplicated by its epoch and
 * `tagSeq` alone.
 */
export async function resolveBatchEpoch(
  client: pg.ClientBase,
  tag: Tag,
  { anchorEvent, events, ...batch }: EventBatch,
): Promise<EpochResolution> {
  const requestedEpoch = batch.sequenceEpoch ?? tag.sequenceEpoch;
  const comparedEpochs = anchorEvent ? getLatestEpochs(tag) : [];
  const storedEvents = await findStoredEvents(
    client,
    tag,
    new Set([requestedEpoch, ...comparedEpochs]),
    anchorEvent ? [anchorEvent, ...events] : events,
  );

  const { sequenceEpoch, storedSeqs } = anchorEvent
    ? resolveSequenceEpoch(
        { sequenceEpoch: requestedEpoch, anchorEvent, events },
        storedEvents.filter(event =>
          comparedEpochs.includes(event.sequenceEpoch),
        ),
        Date.now(),
      )
    : { sequenceEpoch: requestedEpoch, storedSeqs: [] };
  const seqsInEpoch = storedEvents
    .filter(event => event.sequenceEpoch === sequenceEpoch)
    .map(event => event.tagSeq);
  return {
    sequenceEpoch,
    storedSeqs: new Set([...storedSeqs, ...seqsInEpoch]),
  };
}

function getLatestEpochs({ sequenceEpoch }: Tag): number[] {
  return Array.from(
    { length: Math.min(sequenceEpoch + 1, MAX_COMPARED_EPOCH_COUNT) },
    (_, index) => sequenceEpoch - index,
  );
}

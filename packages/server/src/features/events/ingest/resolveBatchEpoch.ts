import { sql } from 'kysely';

import {
  type EpochResolution,
  resolveSequenceEpoch,
  type Tag,
} from '@haulfinch/data';

import type { Queryable } from '../../../database/createDatabase';
import type { EventBatch } from './types';

/** No phone's tag record is more counter resets behind than this. */
const MAX_COMPARED_EPOCH_COUNT = 16;

/** A batch without an anchor is deduplicated by its epoch and `tagSeq` alone. */
export async function resolveBatchEpoch(
  transaction: Queryable,
  tag: Tag,
  { anchorEvent, events, ...batch }: EventBatch,
): Promise<EpochResolution> {
  const sequenceEpoch = batch.sequenceEpoch ?? tag.sequenceEpoch;
  if (!anchorEvent) return { sequenceEpoch, storedSeqs: new Set() };

  const epochs = Array.from(
    { length: Math.min(tag.sequenceEpoch + 1, MAX_COMPARED_EPOCH_COUNT) },
    (_, index) => tag.sequenceEpoch - index,
  );
  const seqs = [anchorEvent, ...events].map(event => event.tagSeq);
  const storedEvents = await transaction
    .selectFrom('events')
    .select(['sequenceEpoch', 'tagSeq', 'occurredAt'])
    .where('orgId', '=', tag.orgId)
    .where('tagId', '=', tag.id)
    .where('sequenceEpoch', 'in', epochs)
    .where('tagSeq', '=', sql<number>`any(${seqs}::bigint[])`)
    .execute();
  return resolveSequenceEpoch(
    { sequenceEpoch, anchorEvent, events },
    storedEvents,
    Date.now(),
  );
}

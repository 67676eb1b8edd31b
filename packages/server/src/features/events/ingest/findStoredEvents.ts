import type pg from 'pg';

import { type EventKey, mergeSeqRanges, type Tag } from '@haulfinch/data';

import { toColumnArrays } from '../../../database/toColumnArrays';

type StoredEventKey = EventKey & { sequenceEpoch: number };

// One index scan per epoch and range. ORDER BY keeps the planner from flattening
// the subquery into a join that reads all of the tag's events.
const SELECT_STORED_EVENTS = `
  SELECT epoch AS "sequenceEpoch", tag_seq AS "tagSeq", occurred_at AS "occurredAt"
  FROM unnest($3::integer[]) AS epoch,
    unnest($4::bigint[], $5::bigint[]) AS seq_range (first_seq, last_seq),
    LATERAL (
      SELECT tag_seq, occurred_at FROM events
      WHERE org_id = $1 AND tag_id = $2 AND sequence_epoch = epoch
        AND tag_seq BETWEEN first_seq AND last_seq
      ORDER BY tag_seq
    ) AS stored_event`;

/** The stored events of `epochs` that share a `tagSeq` with one of `events`. */
export async function findStoredEvents(
  client: pg.ClientBase,
  tag: Tag,
  epochs: ReadonlySet<number>,
  events: readonly EventKey[],
): Promise<StoredEventKey[]> {
  const seqRanges = mergeSeqRanges(
    events.map(({ tagSeq }) => [tagSeq, tagSeq]),
  );
  const { rows } = await client.query<StoredEventKey>({
    name: 'select_stored_events',
    text: SELECT_STORED_EVENTS,
    values: [
      tag.orgId,
      tag.id,
      [...epochs],
      ...toColumnArrays(seqRanges, [0, 1]),
    ],
  });
  return rows;
}

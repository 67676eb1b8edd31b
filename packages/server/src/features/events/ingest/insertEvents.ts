import { toColumnArrays } from '../../../database/toColumnArrays';
import type { BatchEvent, IngestContext } from './types';

const INSERT_EVENTS = `
  INSERT INTO events (
    org_id, tag_id, read_by, sequence_epoch,
    id, tag_seq, sensor, value, threshold_min, threshold_max,
    is_violation, occurred_at, has_invalid_clock, lat, lng
  )
  SELECT $1, $2, $3, $4, * FROM unnest(
    $5::uuid[], $6::bigint[], $7::sensor[], $8::float8[], $9::float8[], $10::float8[],
    $11::boolean[], $12::timestamptz[], $13::boolean[], $14::float8[], $15::float8[]
  )
  ON CONFLICT (tag_id, sequence_epoch, tag_seq) DO NOTHING
  RETURNING tag_seq`;

/** Returns those of `events` that were not already stored. */
export async function insertEvents(
  { client, tag, user, sequenceEpoch }: IngestContext,
  events: readonly BatchEvent[],
): Promise<BatchEvent[]> {
  const columns = toColumnArrays(events, [
    'id',
    'tagSeq',
    'sensor',
    'value',
    'thresholdMin',
    'thresholdMax',
    'isViolation',
    'occurredAt',
    'hasInvalidClock',
    'lat',
    'lng',
  ]);
  const { rows } = await client.query<{ tag_seq: number }>({
    name: 'insert_events',
    text: INSERT_EVENTS,
    values: [tag.orgId, tag.id, user.id, sequenceEpoch, ...columns],
  });
  const insertedSeqs = new Set(rows.map(row => row.tag_seq));
  return events.filter(event => insertedSeqs.has(event.tagSeq));
}

import { toTimestamp } from '@haulfinch/data';

import { toColumnArrays } from '../../../database/toColumnArrays';
import type { BatchEvent, IngestContext } from './types';

const INSERT_EVENTS = `
  INSERT INTO events (
    org_id, tag_id, read_by, sequence_epoch, configured_at, uploaded_at,
    id, tag_seq, sensor, value, threshold_min, threshold_max,
    is_violation, occurred_at, has_invalid_clock, lat, lng
  )
  SELECT $1, $2, $3, $4, $5, $6, * FROM unnest(
    $7::uuid[], $8::bigint[], $9::sensor[], $10::float8[], $11::float8[], $12::float8[],
    $13::boolean[], $14::timestamptz[], $15::boolean[], $16::float8[], $17::float8[]
  )
  ON CONFLICT (tag_id, sequence_epoch, tag_seq) DO NOTHING
  RETURNING tag_seq`;

/** Returns those of `events` that were not already stored. */
export async function insertEvents(
  { client, tag, user, sequenceEpoch, nowMs }: IngestContext,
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
    values: [
      tag.orgId,
      tag.id,
      user.id,
      sequenceEpoch,
      tag.configuredAt,
      toTimestamp(nowMs),
      ...columns,
    ],
  });
  const insertedSeqs = new Set(rows.map(row => row.tag_seq));
  return events.filter(event => insertedSeqs.has(event.tagSeq));
}

import { toTimestamp } from '@haulfinch/data';

import { toColumnArrays } from '../../../database/toColumnArrays';
import type { BatchEvent, IngestContext } from './types';

const INSERT_EVENTS = `
  INSERT INTO events (
    org_id, tag_id, read_by, sequence_epoch, configured_at, uploaded_at,
    id, tag_seq, sensor, value, threshold_min, threshold_max,
    is_violation, occurred_at, has_invalid_clock, lat, lng
  )
  SELECT $1, $2, $3, $4, $5, $6,
    unnest($7::uuid[]), unnest($8::bigint[]), unnest($9::sensor[]),
    unnest($10::float8[]), unnest($11::float8[]), unnest($12::float8[]),
    unnest($13::boolean[]), unnest($14::timestamptz[]), unnest($15::boolean[]),
    unnest($16::float8[]), unnest($17::float8[])`;

/**
 * `events` must be new: a stored `tagSeq` violates the unique constraint.
 * `ON CONFLICT` would search that index a second time for every row.
 */
export async function insertEvents(
  { client, tag, user, sequenceEpoch, nowMs }: IngestContext,
  events: readonly BatchEvent[],
): Promise<void> {
  if (events.length === 0) return;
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
  await client.query({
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
}

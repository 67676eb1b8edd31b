import { sql } from 'kysely';

import { pickConfiguration, type SensorEvent, type Tag } from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import { toColumnArrays } from '../../database/toColumnArrays';
import { storeEvents } from '../events/ingest/storeEvents';
import type { IngestContext } from '../events/ingest/types';
import { lockTag, saveTag } from './queries';

/**
 * One phone set the tag up offline, and another then registered it as reused.
 * The events between the two set-ups were stored as an earlier trip's, so they
 * are evaluated now, against the thresholds that the tag held at the time.
 */
export async function applyEarlierSetup(
  context: Pick<IngestContext, 'transaction' | 'client' | 'user'>,
  tagId: string,
  setup: Tag,
): Promise<Tag> {
  const { transaction, user } = context;
  const tag = await lockTag(transaction, user.orgId, tagId);
  const firstSeq = (setup.setupTagSeq ?? -1) + 1;
  const lastSeq = tag.setupTagSeq ?? -1;
  if (setup.configuredAt >= tag.createdAt || firstSeq > lastSeq) return tag;

  const events = await transaction
    .deleteFrom('events')
    .where(({ and }) => and({ orgId: tag.orgId, tagId, sequenceEpoch: 0 }))
    .where(({ between }) => between('tagSeq', firstSeq, lastSeq))
    .returningAll()
    .execute();
  const { tag: updatedTag } = await storeEvents(
    {
      ...context,
      tag: {
        ...tag,
        ...pickConfiguration(setup),
        setupTagSeq: setup.setupTagSeq,
      },
      sequenceEpoch: 0,
      nowMs: Date.now(),
    },
    events,
    new Set(),
  );
  await restoreReadBy(transaction, tag, events);
  return saveTag(transaction, { ...updatedTag, ...pickConfiguration(tag) });
}

/** `storeEvents` attributes every event to the user who sent the set-up. */
async function restoreReadBy(
  transaction: Queryable,
  tag: Tag,
  events: readonly SensorEvent[],
): Promise<void> {
  const [tagSeqs, userIds] = toColumnArrays(events, ['tagSeq', 'readBy']);
  await sql`
    UPDATE events SET read_by = original.read_by
    FROM unnest(${tagSeqs}::bigint[], ${userIds}::uuid[]) AS original (tag_seq, read_by)
    WHERE org_id = ${tag.orgId} AND tag_id = ${tag.id} AND sequence_epoch = 0
      AND events.tag_seq = original.tag_seq
  `.execute(transaction);
}

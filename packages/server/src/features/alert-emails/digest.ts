import { sql } from 'kysely';

import type { Incident, SensorEvent } from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import { loadEventLookup } from '../events/loadEventLookup';
import type { Recipient } from './cooldowns';

const MAX_LISTED_ENTRY_COUNT = 20;

export type DigestEntry = Pick<
  Incident,
  'tagName' | 'startedAt' | 'isOpen' | 'acknowledgement'
> & {
  /** The incident's worst violation, or the one that reopened it. */
  event: SensorEvent;
};

export interface Digest {
  entries: [DigestEntry, ...DigestEntry[]];
  /** Includes the entries past `MAX_LISTED_ENTRY_COUNT`. */
  totalCount: number;
}

export async function hasPendingEntries(
  database: Queryable,
  recipient: Recipient,
): Promise<boolean> {
  const rows = await selectEntryIds(database, recipient).limit(1).execute();
  return rows.length > 0;
}

/** Deletes the recipient's pending entries. Returns null if there are none. */
export async function claimDigest(
  transaction: Queryable,
  recipient: Recipient,
): Promise<Digest | null> {
  const lockedIds = selectEntryIds(transaction, recipient)
    .forUpdate()
    .skipLocked();
  const rows = await transaction
    .with('claimed', query =>
      query
        .deleteFrom('alertEmailEntries')
        .where('id', 'in', lockedIds)
        .returning(['alertId', 'escalationEventId']),
    )
    .selectFrom('claimed')
    .innerJoin('alerts', 'alerts.id', 'claimed.alertId')
    .innerJoin('incidents', 'incidents.id', 'alerts.incidentId')
    .innerJoin('tags', 'tags.id', 'alerts.tagId')
    .select(({ fn }) => [
      'tags.name as tagName',
      'incidents.startedAt',
      'incidents.isOpen',
      'incidents.acknowledgement',
      fn.coalesce('escalationEventId', 'incidents.worstEventId').as('eventId'),
      fn.countAll<number>().over().as('totalCount'),
    ])
    // One entry of each tag comes first, so one tag cannot displace the others.
    .orderBy(
      sql`row_number() OVER (PARTITION BY tags.id ORDER BY incidents.is_open DESC, alerts.occurred_at DESC)`,
    )
    // The first entry is the e-mail's subject.
    .orderBy('incidents.isOpen', 'desc')
    .orderBy('alerts.occurredAt', 'desc')
    .limit(MAX_LISTED_ENTRY_COUNT)
    .execute();

  const eventIds = rows.map(row => row.eventId);
  const getEvent = await loadEventLookup(
    transaction,
    recipient.orgId,
    eventIds,
  );
  const [first, ...rest] = rows.map(row => ({
    ...row,
    event: getEvent(row.eventId),
  }));
  if (!first) return null;
  return { entries: [first, ...rest], totalCount: first.totalCount };
}

function selectEntryIds(database: Queryable, recipient: Recipient) {
  return database
    .selectFrom('alertEmailEntries')
    .select('id')
    .where(({ and }) => and(recipient));
}

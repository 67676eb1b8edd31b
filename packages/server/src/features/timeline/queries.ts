import type { Page, Tag, TimelineEntry, TimelineQuery } from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import { applyKeyset, createPage, type SortKey } from '../../http/pagination';
import { selectEventRows } from '../events/queries';

/** A condition change has its cause's time and id, and ranks just after it. */
const CONDITION_CHANGE_RANK = 1;

type SortableEntry = TimelineEntry & { sortKey: SortKey };

/** Merges one page of each kind of entry, newest first. */
export async function listTimelineEntries(
  database: Queryable,
  tag: Tag,
  page: TimelineQuery,
): Promise<Page<TimelineEntry>> {
  const entriesByKind = await Promise.all([
    selectEventEntries(database, tag, page),
    selectFixEntries(database, tag, page),
    selectConfigurationEntries(database, tag, page),
    selectConditionEntries(database, tag, page),
  ]);
  // Times and ids have a fixed width, so text order is PostgreSQL's order.
  const entries = entriesByKind
    .flat()
    .sort((left, right) =>
      left.sortKey.join() < right.sortKey.join() ? 1 : -1,
    );
  return createPage(entries, page, entry => entry.sortKey);
}

async function selectEventEntries(
  database: Queryable,
  tag: Tag,
  page: TimelineQuery,
): Promise<SortableEntry[]> {
  const events = await selectEventRows(database, tag, page);
  return events.map(event => ({
    kind: 'event',
    id: event.id,
    occurredAt: event.occurredAt,
    event,
    sortKey: [event.occurredAt, event.id],
  }));
}

async function selectFixEntries(
  database: Queryable,
  tag: Tag,
  page: TimelineQuery,
): Promise<SortableEntry[]> {
  const query = database
    .selectFrom('fixes')
    .selectAll()
    .where('orgId', '=', tag.orgId)
    .where('tagId', '=', tag.id);
  const fixes = await applyKeyset(query, page, {
    timeColumn: 'recordedAt',
    idColumn: 'id',
  }).execute();
  return fixes.map(fix => ({
    kind: 'fix',
    id: fix.id,
    occurredAt: fix.recordedAt,
    fix,
    sortKey: [fix.recordedAt, fix.id],
  }));
}

async function selectConfigurationEntries(
  database: Queryable,
  tag: Tag,
  page: TimelineQuery,
): Promise<SortableEntry[]> {
  const query = database
    .selectFrom('configurationChanges')
    .selectAll()
    .where('orgId', '=', tag.orgId)
    .where('tagId', '=', tag.id);
  const changes = await applyKeyset(query, page, {
    timeColumn: 'occurredAt',
    idColumn: 'id',
  }).execute();
  return changes.map(change => ({
    ...change,
    kind: 'configurationChange',
    sortKey: [change.occurredAt, change.id],
  }));
}

async function selectConditionEntries(
  database: Queryable,
  tag: Tag,
  page: TimelineQuery,
): Promise<SortableEntry[]> {
  const query = database
    .selectFrom('conditionChanges')
    .selectAll()
    .where('orgId', '=', tag.orgId)
    .where('tagId', '=', tag.id);
  const changes = await applyKeyset(query, page, {
    timeColumn: 'occurredAt',
    idColumn: 'causeId',
    rank: CONDITION_CHANGE_RANK,
  }).execute();
  return changes.map(change => ({
    ...change,
    kind: 'conditionChange',
    sortKey: [change.occurredAt, change.causeId, CONDITION_CHANGE_RANK],
  }));
}

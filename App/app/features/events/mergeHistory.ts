import type { EvaluatedEvent, TimelineEntry, Timestamp } from '@haulfinch/data';

import { compareOccurrence } from '@app/utils/compareOccurrence';

import type { QueuedEvent } from './queuedEvents';

export type HistoryEntry =
  | TimelineEntry
  | {
      kind: 'queuedEvent';
      id: string;
      occurredAt: Timestamp;
      event: QueuedEvent;
    };

/** The pages loaded so far, newest first. */
interface Source<Item> {
  items: Item[];
  hasNextPage: boolean;
}

/** The server can correct an event's epoch, so that is not part of the key. */
function getEventKey({ tagSeq, occurredAt }: EvaluatedEvent): string {
  return `${tagSeq}@${occurredAt}`;
}

/** Merges the server's entries with queued events, newest first, each event once. */
export function mergeHistory(
  server: Source<TimelineEntry>,
  queue: Source<QueuedEvent>,
): HistoryEntry[] {
  if (queue.items.length === 0) return server.items;

  const listedKeys = new Set(
    server.items.flatMap(entry =>
      entry.kind === 'event' ? getEventKey(entry.event) : [],
    ),
  );
  const entries: HistoryEntry[] = [...server.items];
  for (const event of queue.items) {
    const id = getEventKey(event);
    if (listedKeys.has(id)) continue;
    listedKeys.add(id);
    entries.push({
      kind: 'queuedEvent',
      id,
      occurredAt: event.occurredAt,
      event,
    });
  }

  // An entry older than a source's last one would leave a gap above it.
  return entries
    .filter(entry => isCoveredBy(server, entry) && isCoveredBy(queue, entry))
    .sort((left, right) => compareOccurrence(right, left));
}

function isCoveredBy(
  { items, hasNextPage }: Source<{ occurredAt: Timestamp }>,
  entry: HistoryEntry,
): boolean {
  const oldestItem = items.at(-1);
  return (
    !hasNextPage || !oldestItem || entry.occurredAt >= oldestItem.occurredAt
  );
}

/** An event keeps its row when the server's entry replaces the queued one. */
export function getHistoryKey(entry: HistoryEntry): string {
  return 'event' in entry ? getEventKey(entry.event) : entry.id;
}

import { useMemo } from 'react';

import type { Page, TimelineEntry } from '@haulfinch/data';

import { getLoadedItems, type PagedQuery } from '@app/components/PagedList';

import { type HistoryEntry, mergeHistory } from '../mergeHistory';
import type { QueuedEventQuery } from '../queuedEvents';
import { useQueuedEvents } from './useQueuedEvents';

const QUEUED_PAGE_SIZE = 100;

/** Adds the queued events that match `filter` to a paged list from the server. */
export function useMergedHistory(
  serverQuery: PagedQuery & { currentData?: { pages: Page<TimelineEntry>[] } },
  filter: Omit<QueuedEventQuery, 'minPageSize'>,
): { items: HistoryEntry[]; query: PagedQuery } {
  const queueQuery = useQueuedEvents({
    ...filter,
    minPageSize: QUEUED_PAGE_SIZE,
  });
  const { currentData: serverData } = serverQuery;
  const { currentData: queueData, hasNextPage: hasNextQueuePage } = queueQuery;
  const hasNextServerPage = serverQuery.hasNextPage && !serverQuery.error;

  const items = useMemo(
    () =>
      mergeHistory(
        {
          items: getLoadedItems({ currentData: serverData }),
          hasNextPage: hasNextServerPage,
        },
        {
          items: getLoadedItems({ currentData: queueData }),
          hasNextPage: hasNextQueuePage,
        },
      ),
    [serverData, hasNextServerPage, queueData, hasNextQueuePage],
  );

  return {
    items,
    query: {
      ...serverQuery,
      hasNextPage: hasNextServerPage || hasNextQueuePage,
      fetchNextPage() {
        if (hasNextServerPage) serverQuery.fetchNextPage();
        if (hasNextQueuePage) void queueQuery.fetchNextPage();
      },
    },
  };
}

import { useMemo } from 'react';

import type { Page, TimelineEntry } from '@haulfinch/data';

import { getLoadedItems, type PagedQuery } from '@app/components/PagedList';
import { formatDate } from '@app/utils/timeText';

import {
  getHistoryKey,
  type HistoryEntry,
  mergeHistory,
} from '../mergeHistory';
import type { QueuedEventQuery } from '../queuedEvents';
import { useQueuedEvents } from './useQueuedEvents';

const QUEUED_PAGE_SIZE = 100;

/** The `PagedList` props for the server's list plus the matching queued events. */
export function useMergedHistory(
  serverQuery: PagedQuery & { currentData?: { pages: Page<TimelineEntry>[] } },
  filter: Omit<QueuedEventQuery, 'minPageSize'>,
) {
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
    getKey: getHistoryKey,
    getSectionTitle: (entry: HistoryEntry) => formatDate(entry.occurredAt),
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

import { useEffect, useRef } from 'react';

import { selectPendingUploads } from '@app/features/uploads/selectors';
import { useAppSelector } from '@app/redux/hooks';

import { useGetQueuedEventsInfiniteQuery } from '../endpoints';
import type { QueuedEventQuery } from '../queuedEvents';

/**
 * Reloads when events are queued, but not when they are sent, so that they stay
 * listed until the server's list has them. Tag invalidation would wait for every
 * pending request, which on a bad network takes 15 s.
 */
export function useQueuedEvents(filter: QueuedEventQuery) {
  const query = useGetQueuedEventsInfiniteQuery(filter);
  const { refetch, isFetching } = query;
  const queuedAtMs = useAppSelector(
    state =>
      selectPendingUploads(state)
        .filter(({ kind }) => kind === 'events')
        .at(-1)?.queuedAtMs ?? 0,
  );
  const loadedQueuedAtMs = useRef(queuedAtMs);

  useEffect(() => {
    if (isFetching || queuedAtMs <= loadedQueuedAtMs.current) return;
    loadedQueuedAtMs.current = queuedAtMs;
    void refetch();
  }, [queuedAtMs, isFetching, refetch]);
  return query;
}

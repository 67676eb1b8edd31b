import type { ReactNode } from 'react';

import type { Tag } from '@haulfinch/data';

import { EmptyState } from '@app/components/EmptyState';
import { getLoadedItems, PagedList } from '@app/components/PagedList';
import { selectIsRegistrationPending } from '@app/features/uploads/selectors';
import { useAppSelector } from '@app/redux/hooks';
import { formatDate } from '@app/utils/timeText';

import { useGetTimelineInfiniteQuery } from '../endpoints';
import { TimelineRow } from './TimelineRow';

interface Props {
  tag: Tag;
  header: ReactNode;
}

export function TimelineList({ tag, header }: Props) {
  const isRegistrationPending = useAppSelector(state =>
    selectIsRegistrationPending(state, tag.id),
  );
  const query = useGetTimelineInfiniteQuery(
    { tagId: tag.id },
    { skip: isRegistrationPending },
  );

  return (
    <PagedList
      query={query}
      items={getLoadedItems(query)}
      getKey={entry => entry.id}
      getSectionTitle={entry => formatDate(entry.occurredAt)}
      renderRow={entry => <TimelineRow entry={entry} />}
      header={
        <>
          {header}
          {tag.storedSeqRanges.length === 0 && (
            <EmptyState
              icon="timeline-clock-outline"
              title="No readings yet – read out the tag."
            />
          )}
        </>
      }
    />
  );
}

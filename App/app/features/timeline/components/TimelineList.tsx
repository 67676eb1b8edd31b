import type { ReactNode } from 'react';

import type { Tag } from '@haulfinch/data';

import { EmptyState } from '@app/components/EmptyState';
import { PagedList } from '@app/components/PagedList';
import { useMergedHistory } from '@app/features/events/hooks/useMergedHistory';
import { getHistoryKey } from '@app/features/events/mergeHistory';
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
  const serverQuery = useGetTimelineInfiniteQuery(
    { tagId: tag.id },
    { skip: isRegistrationPending },
  );
  const history = useMergedHistory(serverQuery, { tagId: tag.id });

  return (
    <PagedList
      {...history}
      getKey={getHistoryKey}
      getSectionTitle={entry => formatDate(entry.occurredAt)}
      renderRow={entry => <TimelineRow tagId={tag.id} entry={entry} />}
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

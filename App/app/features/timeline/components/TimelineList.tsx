import { type ReactNode, useState } from 'react';

import type { Tag } from '@haulfinch/data';

import { EmptyState } from '@app/components/EmptyState';
import { PagedList } from '@app/components/PagedList';
import { useMergedHistory } from '@app/features/events/hooks/useMergedHistory';
import { useSkipUntilRegistered } from '@app/features/tags/hooks/useSkipUntilRegistered';

import { type TimelineFilter, useGetTimelineInfiniteQuery } from '../endpoints';
import { TimelineFilterBar } from './TimelineFilterBar';
import { TimelineRow } from './TimelineRow';
import { TrackSection } from './TrackSection';

export function TimelineList({ tag, header }: { tag: Tag; header: ReactNode }) {
  const tagId = tag.id;
  const [filter, setFilter] = useState<TimelineFilter>({});
  const { from, to } = filter;
  const serverQuery = useGetTimelineInfiniteQuery(
    { tagId, ...filter },
    useSkipUntilRegistered(tagId),
  );
  const listProps = useMergedHistory(serverQuery, { tagId, ...filter });
  const hasEvents = tag.storedSeqRanges.length > 0;

  return (
    <PagedList
      {...listProps}
      renderRow={entry => <TimelineRow tagId={tagId} entry={entry} />}
      header={
        <>
          {header}
          {!hasEvents && (
            <EmptyState
              icon="timeline-clock-outline"
              title="No readings yet – read out the tag."
            />
          )}
          <TrackSection tag={tag} from={from} to={to} />
          <TimelineFilterBar
            filter={filter}
            onChange={changes => setFilter({ ...filter, ...changes })}
          />
        </>
      }
      emptyState={
        hasEvents ? (
          <EmptyState
            icon="calendar-remove"
            tone="muted"
            title="Nothing matches these filters"
          />
        ) : undefined
      }
    />
  );
}

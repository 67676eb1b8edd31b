import { EmptyState } from '@app/components/EmptyState';
import { getLoadedItems, PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { useGetRemovedTagsInfiniteQuery } from '@app/features/tags/removal/endpoints';
import { useCurrentTimeMs } from '@app/hooks/useCurrentTimeMs';

import { RegisteredTagRow } from '../components/RegisteredTagRow';
import { toRegisteredTagItem } from '../toRegisteredTagItem';

export function RemovedTagsScreen() {
  const query = useGetRemovedTagsInfiniteQuery();
  const nowMs = useCurrentTimeMs();
  return (
    <ScreenLayout>
      <PagedList
        query={query}
        items={getLoadedItems(query)}
        getKey={tag => tag.id}
        getSectionTitle={() => 'Kept for 90 days'}
        renderRow={tag => (
          <RegisteredTagRow {...toRegisteredTagItem(tag, undefined, nowMs)} />
        )}
        emptyState={
          <EmptyState
            icon="tag-off-outline"
            tone="muted"
            title="No removed tags"
            message="A removed tag's history stays here for 90 days."
          />
        }
      />
    </ScreenLayout>
  );
}

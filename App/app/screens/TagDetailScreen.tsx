import { EmptyState } from '@app/components/EmptyState';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { ReadOutControls } from '@app/features/read-out/components/ReadOutControls';
import { selectSighting } from '@app/features/scanning/selectors';
import { TagSummary } from '@app/features/tags/components/TagSummary';
import { selectTag } from '@app/features/tags/selectors';
import { TimelineList } from '@app/features/timeline/components/TimelineList';
import type { AppScreenProps } from '@app/navigation/types';
import { useAppSelector } from '@app/redux/hooks';

export function TagDetailScreen({ route }: AppScreenProps<'TagDetail'>) {
  const tag = useAppSelector(state => selectTag(state, route.params.tagId));
  const sighting = useAppSelector(
    state => tag && selectSighting(state, tag.deviceId),
  );

  if (!tag) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="tag-off-outline"
          tone="muted"
          title="This tag isn't available"
          message="It was removed, or it hasn't reached this phone yet."
        />
      </ScreenScrollView>
    );
  }
  return (
    <ScreenLayout footer={<ReadOutControls tag={tag} />}>
      <TimelineList
        tag={tag}
        header={<TagSummary tag={tag} advertisement={sighting} />}
      />
    </ScreenLayout>
  );
}

import { useLayoutEffect } from 'react';

import { ActionButton } from '@app/components/ActionButton';
import { EmptyState } from '@app/components/EmptyState';
import { QueryPlaceholder } from '@app/components/QueryPlaceholder';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScreenList } from '@app/components/ScreenList';
import { selectIsManager } from '@app/features/auth/slice';
import { useGetTagsQuery } from '@app/features/tags/endpoints';
import { describeMatchCount } from '@app/features/tags/list/describeMatchCount';
import { NoMatchingTags } from '@app/features/tags/list/NoMatchingTags';
import { filterTagItems } from '@app/features/tags/list/tagFilter';
import { TagFilterBar } from '@app/features/tags/list/TagFilterBar';
import { useAppNavigation } from '@app/hooks/useAppNavigation';
import { useAppSelector } from '@app/redux/hooks';

import { RegisteredTagRow } from '../components/RegisteredTagRow';
import { useAllTagsFilter } from '../hooks/useAllTagsFilter';

export function AllTagsScreen() {
  const navigation = useAppNavigation();
  const query = useGetTagsQuery();
  const isManager = useAppSelector(selectIsManager);
  const filterProps = useAllTagsFilter();
  const { items, filter } = filterProps;
  const rows = filterTagItems(items, filter);
  const matchCountText = describeMatchCount(rows.length, items.length);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: isManager ? () => <RemovedTagsButton /> : undefined,
    });
  }, [navigation, isManager]);

  const header = (
    <TagFilterBar
      {...filterProps}
      onOpenFilters={() => navigation.navigate('AllTagsFilter')}
    />
  );
  const emptyState =
    items.length > 0 ? (
      <NoMatchingTags {...filterProps} />
    ) : (
      <QueryPlaceholder query={query}>
        <EmptyState
          icon="tag-multiple-outline"
          title="No tags yet"
          message="Power on a tag, and set it up under Nearby."
        />
      </QueryPlaceholder>
    );

  return (
    <ScreenLayout>
      <ScreenList
        items={rows}
        getKey={row => row.tagId}
        getSectionTitle={() => matchCountText}
        renderRow={row => <RegisteredTagRow {...row} />}
        header={header}
        emptyState={emptyState}
        onRefresh={query.refetch}
      />
    </ScreenLayout>
  );
}

function RemovedTagsButton() {
  const navigation = useAppNavigation();
  return (
    <ActionButton
      variant="text"
      label="Removed tags"
      onPress={() => navigation.navigate('RemovedTags')}
    />
  );
}

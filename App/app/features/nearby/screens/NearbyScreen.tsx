import { EmptyState } from '@app/components/EmptyState';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScreenList } from '@app/components/ScreenList';
import { BulkReadOutButton } from '@app/features/read-out/components/BulkReadOutButton';
import { selectScanBlocker } from '@app/features/scanning/selectors';
import { selectIsSearching } from '@app/features/scanning/slice';
import { describeMatchCount } from '@app/features/tags/list/describeMatchCount';
import { NoMatchingTags } from '@app/features/tags/list/NoMatchingTags';
import { TagFilterBar } from '@app/features/tags/list/TagFilterBar';
import { useAppNavigation } from '@app/hooks/useAppNavigation';
import { useAppSelector } from '@app/redux/hooks';

import { NearbyNotices } from '../components/NearbyNotices';
import { NearbyRow } from '../components/NearbyRow';
import { ScanBlockerCard } from '../components/ScanBlockerCard';
import { useNearbyFilter } from '../hooks/useNearbyFilter';
import { selectNearbyRows } from '../selectors';

export function NearbyScreen() {
  const navigation = useAppNavigation();
  const blocker = useAppSelector(selectScanBlocker);
  const isSearching = useAppSelector(selectIsSearching);
  const rows = useAppSelector(selectNearbyRows);
  const filterProps = useNearbyFilter();
  const tagCount = filterProps.items.length;
  const matchCountText = describeMatchCount(rows.length, tagCount);

  function renderEmptyState() {
    if (blocker) return <ScanBlockerCard blocker={blocker} />;
    if (tagCount > 0) return <NoMatchingTags {...filterProps} />;
    return (
      <EmptyState
        icon="access-point"
        title={
          isSearching
            ? 'Looking for tags…'
            : 'No tags in range – move within 30 m.'
        }
      />
    );
  }

  const header = !blocker && (
    <>
      <NearbyNotices />
      {tagCount > 0 && (
        <TagFilterBar
          {...filterProps}
          onOpenFilters={() => navigation.navigate('NearbyFilter')}
        />
      )}
    </>
  );

  const registeredIds = rows.filter(row => row.tagId).map(row => row.deviceId);
  const footer = !blocker && registeredIds.length > 0 && (
    <BulkReadOutButton deviceIds={registeredIds} />
  );

  return (
    <ScreenLayout footer={footer}>
      <ScreenList
        items={blocker ? [] : rows}
        getKey={row => row.deviceId}
        getSectionTitle={() => matchCountText}
        renderRow={row => <NearbyRow {...row} />}
        header={header}
        emptyState={renderEmptyState()}
      />
    </ScreenLayout>
  );
}

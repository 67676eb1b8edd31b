import { EmptyState } from '@app/components/EmptyState';
import { PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';

import { IncidentRow } from '../components/IncidentRow';
import { useGetIncidentsInfiniteQuery } from '../endpoints';

export function AlertsScreen() {
  const query = useGetIncidentsInfiniteQuery();
  return (
    <ScreenLayout>
      <PagedList
        query={query}
        items={query.currentData?.pages.flatMap(page => page.items) ?? []}
        getKey={incident => incident.id}
        renderRow={incident => <IncidentRow incident={incident} />}
        emptyState={
          <EmptyState
            icon="bell-check-outline"
            tone="ok"
            title="No alerts"
            message="When a read-out finds a reading outside its limits, it appears here."
          />
        }
      />
    </ScreenLayout>
  );
}

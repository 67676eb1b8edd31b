import { useState } from 'react';

import { Chip } from '@app/components/Chip';
import { ChipRow } from '@app/components/ChipRow';
import { EmptyState } from '@app/components/EmptyState';
import { getLoadedItems, PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { useAppSelector } from '@app/redux/hooks';

import { IncidentRow } from '../components/IncidentRow';
import { useGetIncidentsInfiniteQuery } from '../endpoints';
import {
  selectCachedIncidents,
  selectOpenIncidentCount,
} from '../incidentsSlice';

export function AlertsScreen() {
  const [isOpenOnly, setIsOpenOnly] = useState(false);
  const query = useGetIncidentsInfiniteQuery(
    isOpenOnly ? { isOpen: true } : {},
  );
  const openCount = useAppSelector(selectOpenIncidentCount);
  const cachedIncidents = useAppSelector(selectCachedIncidents) ?? [];
  const incidents = query.currentData
    ? getLoadedItems(query)
    : cachedIncidents.filter(incident => incident.isOpen || !isOpenOnly);

  const header = (
    <ChipRow>
      <Chip
        role="radio"
        label="All"
        isSelected={!isOpenOnly}
        onPress={() => setIsOpenOnly(false)}
      />
      <Chip
        role="radio"
        label={`Unacknowledged ${openCount}`}
        isSelected={isOpenOnly}
        onPress={() => setIsOpenOnly(true)}
      />
    </ChipRow>
  );

  return (
    <ScreenLayout>
      <PagedList
        query={query}
        items={incidents}
        getKey={incident => incident.id}
        renderRow={incident => <IncidentRow incident={incident} />}
        header={header}
        emptyState={
          <EmptyState
            icon="bell-check-outline"
            tone="ok"
            title={isOpenOnly ? 'Nothing to acknowledge' : 'No alerts'}
            message="When a read-out finds a reading outside its limits, it appears here."
          />
        }
      />
    </ScreenLayout>
  );
}

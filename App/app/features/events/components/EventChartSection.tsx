import { StyleSheet, View } from 'react-native';

import { describeMeasurement, type Incident } from '@haulfinch/data';

import { ListSection } from '@app/components/ListSection';
import { LoadingIndicator } from '@app/components/LoadingIndicator';
import { getLoadedItems } from '@app/components/PagedList';
import { useContentWidth } from '@app/hooks/useContentWidth';
import { compareOccurrence } from '@app/utils/compareOccurrence';

import { getChartRange } from '../chartRange';
import { useGetChartQuery } from '../endpoints';
import type { EventTarget } from '../eventTarget';
import { useQueuedEvents } from '../hooks/useQueuedEvents';
import { CHART_HEIGHT, EventChart } from './EventChart';

/** Six hours at the shortest logging interval. */
const MAX_QUEUED_POINT_COUNT = 2160;

export function EventChartSection({
  tagId,
  event,
  incident,
}: EventTarget & { incident: Incident | null }) {
  const width = useContentWidth();
  const { sensor, occurredAt } = event;
  const filter = { tagId, sensor, ...getChartRange(occurredAt, incident) };
  const { data, isLoading, isError } = useGetChartQuery(filter);
  const queuedEvents = getLoadedItems(
    useQueuedEvents({ ...filter, minPageSize: MAX_QUEUED_POINT_COUNT }),
  );
  const points = [...(data?.points ?? []), ...queuedEvents, event].sort(
    compareOccurrence,
  );

  return (
    <ListSection
      header="Before and after"
      footer={
        isError
          ? 'Readings that are on the server appear once you are online.'
          : undefined
      }
    >
      <View
        accessible
        role="img"
        aria-label={`Chart around ${describeMeasurement(event)}`}
        style={styles.chart}
      >
        {isLoading && queuedEvents.length === 0 ? (
          <LoadingIndicator />
        ) : (
          <EventChart points={points} event={event} width={width} />
        )}
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  // Victory's container would take the touches that scroll the screen.
  chart: {
    height: CHART_HEIGHT,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

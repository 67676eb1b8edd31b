import { StyleSheet, View } from 'react-native';

import { describeMeasurement, type Incident } from '@haulfinch/data';

import { ListSection } from '@app/components/ListSection';
import { LoadingIndicator } from '@app/components/LoadingIndicator';
import { useContentWidth } from '@app/hooks/useContentWidth';
import { compareOccurrence } from '@app/utils/compareOccurrence';

import { getChartRange } from '../chartRange';
import { useGetChartQuery } from '../endpoints';
import type { EventTarget } from '../eventTarget';
import { CHART_HEIGHT, EventChart } from './EventChart';

export function EventChartSection({
  tagId,
  event,
  incident,
}: EventTarget & { incident: Incident | null }) {
  const width = useContentWidth();
  const { sensor, occurredAt } = event;
  const { data, isLoading, isError } = useGetChartQuery({
    tagId,
    sensor,
    ...getChartRange(occurredAt, incident),
  });
  const points = [...(data?.points ?? []), event].sort(compareOccurrence);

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
        {isLoading ? (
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

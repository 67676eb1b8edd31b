import { type ReactNode, useState } from 'react';

import { SENSOR_LABELS, SENSORS, type Tag } from '@haulfinch/data';

import { Chip } from '@app/components/Chip';
import { ChipRow } from '@app/components/ChipRow';
import { EmptyState } from '@app/components/EmptyState';
import { PagedList } from '@app/components/PagedList';
import { SENSOR_ICONS } from '@app/consts/sensorIcons';
import { useSkipUntilRegistered } from '@app/features/tags/hooks/useSkipUntilRegistered';

import { useGetEventsInfiniteQuery } from '../endpoints';
import { useMergedHistory } from '../hooks/useMergedHistory';
import { EventRow } from './EventRow';

export function EventList({ tag, header }: { tag: Tag; header: ReactNode }) {
  const [selectedSensor, setSelectedSensor] = useState(
    SENSORS.find(sensor => tag.thresholds[sensor].enabled) ?? 'tempC',
  );
  const filter = { tagId: tag.id, sensor: selectedSensor };
  const serverQuery = useGetEventsInfiniteQuery(
    filter,
    useSkipUntilRegistered(tag.id),
  );

  const sensorChips = SENSORS.map(sensor => (
    <Chip
      key={sensor}
      role="radio"
      icon={SENSOR_ICONS[sensor]}
      label={SENSOR_LABELS[sensor]}
      isSelected={sensor === selectedSensor}
      onPress={() => setSelectedSensor(sensor)}
    />
  ));

  return (
    <PagedList
      {...useMergedHistory(serverQuery, filter)}
      renderRow={entry =>
        'event' in entry && (
          <EventRow tagId={tag.id} event={entry.event} showsThresholds />
        )
      }
      header={
        <>
          {header}
          <ChipRow>{sensorChips}</ChipRow>
        </>
      }
      emptyState={
        <EmptyState
          icon={SENSOR_ICONS[selectedSensor]}
          tone="muted"
          title={`No ${SENSOR_LABELS[selectedSensor].toLowerCase()} readings`}
        />
      }
    />
  );
}

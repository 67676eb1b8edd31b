import { StyleSheet, View } from 'react-native';

import {
  describePosition,
  describeThresholdRange,
  formatSensorValue,
  SENSOR_LABELS,
} from '@haulfinch/data';

import { AppText } from '@app/components/AppText';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { getLoadedItems } from '@app/components/PagedList';
import { SENSOR_ICONS } from '@app/consts/sensorIcons';
import { NotSentBadge } from '@app/features/uploads/components/NotSentBadge';
import { useAppNavigation } from '@app/hooks/useAppNavigation';
import { SCREEN_MARGIN } from '@app/theme';
import { describeEventTime } from '@app/utils/timeText';

import type { EventTarget } from '../eventTarget';
import { getEventTone } from '../getEventTone';
import { useQueuedEvents } from '../hooks/useQueuedEvents';

interface Props extends EventTarget {
  tagName: string | undefined;
  readByEmail: string | undefined;
}

export function EventSummary({ tagId, event, tagName, readByEmail }: Props) {
  const navigation = useAppNavigation();
  const { sensor, value, thresholdMin, thresholdMax, isViolation } = event;
  const queueQuery = useQueuedEvents({
    tagId,
    sensor,
    from: event.occurredAt,
    to: event.occurredAt,
    minPageSize: 1,
  });
  const queuedEvent = getLoadedItems(queueQuery).find(
    ({ tagSeq }) => tagSeq === event.tagSeq,
  );

  return (
    <ListSection>
      <View style={styles.reading}>
        <IconTile
          icon={SENSOR_ICONS[sensor]}
          tone={getEventTone(event)}
          size={56}
        />
        <View style={styles.text}>
          <AppText
            variant="headlineLarge"
            isTabular
            tone={isViolation ? 'violation' : undefined}
          >
            {formatSensorValue(sensor, value)}
          </AppText>
          <AppText variant="bodyMedium" tone="muted">
            {SENSOR_LABELS[sensor]}
            {isViolation && ' · violation'}
          </AppText>
          <NotSentBadge uploadId={queuedEvent?.uploadId} />
        </View>
      </View>
      {tagName !== undefined && (
        <ListRow
          title={tagName}
          onPress={() =>
            navigation.navigate('TagDetail', { tagId }, { pop: true })
          }
        />
      )}
      <ListRow
        title="Limits"
        value={describeThresholdRange(sensor, thresholdMin, thresholdMax)}
      />
      <ListRow title="Time" value={describeEventTime(event)} />
      <ListRow
        title="Position"
        value={event.lat === null ? 'Unknown' : describePosition(event)}
      />
      {readByEmail !== undefined && (
        <ListRow title="Read by" value={readByEmail} />
      )}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  reading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    padding: SCREEN_MARGIN,
  },
  text: { flex: 1 },
});

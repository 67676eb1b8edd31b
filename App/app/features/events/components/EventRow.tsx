import {
  describeMeasurement,
  describePosition,
  describeThresholdRange,
  type EvaluatedEvent,
} from '@haulfinch/data';

import { ListRow } from '@app/components/ListRow';
import { SENSOR_ICONS } from '@app/consts/sensorIcons';
import { NotSentBadge } from '@app/features/uploads/components/NotSentBadge';
import { useAppNavigation } from '@app/hooks/useAppNavigation';
import { formatTime } from '@app/utils/timeText';

import { getEventTone } from '../getEventTone';

interface Props {
  tagId: string;
  event: EvaluatedEvent & { uploadId?: string };
  showsThresholds?: boolean;
}

export function EventRow({ tagId, event, showsThresholds }: Props) {
  const navigation = useAppNavigation();
  const { sensor, thresholdMin, thresholdMax } = event;
  const hasThresholds = (thresholdMin ?? thresholdMax) !== null;
  const lines = [
    showsThresholds &&
      (hasThresholds
        ? `Limits: ${describeThresholdRange(sensor, thresholdMin, thresholdMax)}`
        : 'No limits'),
    `${formatTime(event.occurredAt)} · ${describePosition(event)}`,
    event.hasInvalidClock && 'tag clock wrong',
  ];

  return (
    <ListRow
      icon={SENSOR_ICONS[sensor]}
      iconTone={getEventTone(event)}
      title={describeMeasurement(event)}
      titleTone={event.isViolation ? 'violation' : undefined}
      subtitle={lines.filter(Boolean).join('\n')}
      onPress={() => navigation.navigate('EventDetail', { tagId, event })}
    >
      <NotSentBadge uploadId={event.uploadId} />
    </ListRow>
  );
}

import {
  describeMeasurement,
  describePosition,
  describeThresholdRange,
  type EvaluatedEvent,
  isFromEarlierTrip,
} from '@haulfinch/data';

import { ListRow } from '@app/components/ListRow';
import { SENSOR_ICONS } from '@app/consts/sensorIcons';
import { selectTag } from '@app/features/tags/selectors';
import { NotSentBadge } from '@app/features/uploads/components/NotSentBadge';
import { useAppNavigation } from '@app/hooks/useAppNavigation';
import { useAppSelector } from '@app/redux/hooks';
import { formatTime } from '@app/utils/timeText';

import { getEventTone } from '../getEventTone';

interface Props {
  tagId: string;
  event: EvaluatedEvent & { uploadId?: string };
  showsThresholds?: boolean;
}

export function EventRow({ tagId, event, showsThresholds }: Props) {
  const navigation = useAppNavigation();
  const isBeforeSetup = useAppSelector(state => {
    const tag = selectTag(state, tagId);
    return tag && isFromEarlierTrip(tag, event.sequenceEpoch, event.tagSeq);
  });
  const { sensor, thresholdMin, thresholdMax } = event;
  const hasThresholds = (thresholdMin ?? thresholdMax) !== null;
  const lines = [
    showsThresholds &&
      (hasThresholds
        ? `Limits: ${describeThresholdRange(sensor, thresholdMin, thresholdMax)}`
        : 'No limits'),
    `${formatTime(event.occurredAt)} · ${describePosition(event)}`,
    event.hasInvalidClock && 'tag clock wrong',
    isBeforeSetup && 'from before set-up',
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

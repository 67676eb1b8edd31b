import { describeMeasurement, describePosition } from '@haulfinch/data';

import { ListRow } from '@app/components/ListRow';
import { SENSOR_ICONS } from '@app/consts/sensorIcons';
import { NotSentBadge } from '@app/features/uploads/components/NotSentBadge';
import { useAppNavigation } from '@app/hooks/useAppNavigation';
import { formatTime } from '@app/utils/timeText';

import type { EventTarget } from '../eventTarget';
import { getEventTone } from '../getEventTone';

export function EventRow({
  tagId,
  event,
  uploadId,
}: EventTarget & { uploadId?: string }) {
  const navigation = useAppNavigation();
  const details = [formatTime(event.occurredAt), describePosition(event)];
  if (event.hasInvalidClock) details.push('tag clock wrong');

  return (
    <ListRow
      icon={SENSOR_ICONS[event.sensor]}
      iconTone={getEventTone(event)}
      title={describeMeasurement(event)}
      titleTone={event.isViolation ? 'violation' : undefined}
      onPress={() => navigation.navigate('EventDetail', { tagId, event })}
      subtitle={details.join(' · ')}
    >
      <NotSentBadge uploadId={uploadId} />
    </ListRow>
  );
}

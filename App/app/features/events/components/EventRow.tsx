import {
  describeMeasurement,
  describePosition,
  type EvaluatedEvent,
  isWithinWarningMargin,
} from '@haulfinch/data';

import { ListRow } from '@app/components/ListRow';
import { SENSOR_ICONS } from '@app/consts/sensorIcons';
import type { Tone } from '@app/theme';
import { formatTime } from '@app/utils/timeText';

export function EventRow({ event }: { event: EvaluatedEvent }) {
  const details = [formatTime(event.occurredAt), describePosition(event)];
  if (event.hasInvalidClock) details.push('tag clock wrong');

  return (
    <ListRow
      icon={SENSOR_ICONS[event.sensor]}
      iconTone={getEventTone(event)}
      title={describeMeasurement(event)}
      titleTone={event.isViolation ? 'violation' : undefined}
      subtitle={details.join(' · ')}
    />
  );
}

function getEventTone(event: EvaluatedEvent): Tone {
  if (event.isViolation) return 'violation';
  return isWithinWarningMargin(event) ? 'warning' : 'muted';
}

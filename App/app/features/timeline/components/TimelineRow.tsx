import { memo } from 'react';

import { describePosition } from '@haulfinch/data';

import { AppText } from '@app/components/AppText';
import { ListRow } from '@app/components/ListRow';
import { EventRow } from '@app/features/events/components/EventRow';
import type { HistoryEntry } from '@app/features/events/mergeHistory';
import { CONDITION_DISPLAY } from '@app/features/tags/conditionDisplay';
import { formatTime } from '@app/utils/timeText';

import { describeConfigurationChange } from '../describeConfigurationChange';

export const TimelineRow = memo(function TimelineRow({
  tagId,
  entry,
}: {
  tagId: string;
  entry: HistoryEntry;
}) {
  const time = formatTime(entry.occurredAt);
  switch (entry.kind) {
    case 'event':
    case 'queuedEvent':
      return <EventRow tagId={tagId} event={entry.event} />;
    case 'fix':
      return (
        <ListRow
          icon="map-marker"
          title="Location"
          subtitle={`${time} · ${describePosition(entry.fix)}`}
        />
      );
    case 'conditionChange': {
      const { label, icon, tone } = CONDITION_DISPLAY[entry.condition];
      const previousLabel = CONDITION_DISPLAY[entry.previousCondition].label;
      return (
        <ListRow
          icon={icon}
          iconTone={tone}
          title={`Condition changed to ${label}`}
          subtitle={`${time} · was ${previousLabel}`}
        />
      );
    }
    case 'configurationChange': {
      const { previousConfiguration, configuration } = entry;
      return (
        <ListRow
          icon="tune-variant"
          title={previousConfiguration ? 'Settings changed' : 'Tag set up'}
          subtitle={`${time} · ${entry.changedByEmail}`}
        >
          <AppText variant="bodyMedium">
            {describeConfigurationChange(previousConfiguration, configuration)}
          </AppText>
        </ListRow>
      );
    }
  }
});

import { describeMeasurement, type Incident } from '@haulfinch/data';

import { AppText } from '@app/components/AppText';
import { Badge } from '@app/components/Badge';
import { ListRow } from '@app/components/ListRow';
import { Stack } from '@app/components/Stack';
import { SENSOR_ICONS } from '@app/consts/sensorIcons';
import { useAppNavigation } from '@app/hooks/useAppNavigation';
import { formatCount } from '@app/utils/formatCount';
import { formatDateTime } from '@app/utils/timeText';

export function IncidentRow({ incident }: { incident: Incident }) {
  const navigation = useAppNavigation();
  const { tagId, worstEvent, isOpen, acknowledgement } = incident;
  const tone = isOpen ? 'violation' : 'muted';

  return (
    <ListRow
      icon={SENSOR_ICONS[incident.sensor]}
      iconTone={tone}
      title={incident.tagName}
      onPress={() =>
        navigation.navigate('EventDetail', { tagId, event: worstEvent })
      }
    >
      <AppText variant="bodyMedium">{describeMeasurement(worstEvent)}</AppText>
      <AppText variant="bodyMedium" tone="muted">
        {formatDateTime(incident.startedAt)} ·{' '}
        {formatCount(incident.alertCount, 'alert')}
      </AppText>
      {isOpen ? (
        <Stack isHorizontal>
          <Badge
            tone={tone}
            label={acknowledgement ? 'Reopened' : 'Unacknowledged'}
          />
        </Stack>
      ) : (
        <AppText variant="bodySmall" tone="muted">
          Acknowledged by {acknowledgement?.acknowledgedByEmail}
        </AppText>
      )}
    </ListRow>
  );
}

import { describeMeasurement, type Incident } from '@haulfinch/data';

import { AppText } from '@app/components/AppText';
import { ListRow } from '@app/components/ListRow';
import { SENSOR_ICONS } from '@app/consts/sensorIcons';
import { useAppNavigation } from '@app/hooks/useAppNavigation';
import { formatCount } from '@app/utils/formatCount';
import { formatDateTime } from '@app/utils/timeText';

export function IncidentRow({ incident }: { incident: Incident }) {
  const navigation = useAppNavigation();
  const { tagId, startedAt, alertCount } = incident;
  return (
    <ListRow
      icon={SENSOR_ICONS[incident.sensor]}
      iconTone="violation"
      title={incident.tagName}
      onPress={() => navigation.navigate('TagDetail', { tagId })}
    >
      <AppText variant="bodyMedium" tone="violation">
        {describeMeasurement(incident.worstEvent)}
      </AppText>
      <AppText variant="bodyMedium" tone="muted">
        {formatDateTime(startedAt)} · {formatCount(alertCount, 'alert')}
      </AppText>
    </ListRow>
  );
}

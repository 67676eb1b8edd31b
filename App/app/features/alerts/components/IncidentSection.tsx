import {
  formatDuration,
  formatSensorValue,
  type Incident,
  SECOND_MS,
} from '@haulfinch/data';

import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { formatDateTime } from '@app/utils/timeText';

export function IncidentSection({ incident }: { incident: Incident }) {
  const { sensor, startedAt, endedAt, lowestValue, highestValue } = incident;
  const { thresholdMin, thresholdMax } = incident.worstEvent;
  const durationS = (Date.parse(endedAt) - Date.parse(startedAt)) / SECOND_MS;

  return (
    <ListSection header="Outside the limits">
      <ListRow title="Since" value={formatDateTime(startedAt)} />
      {durationS > 0 && (
        <ListRow title="Duration" value={formatDuration(durationS)} />
      )}
      <ListRow
        title="Readings"
        value={incident.violationCount.toLocaleString('en')}
      />
      {thresholdMax !== null && highestValue > thresholdMax && (
        <ListRow
          title="Highest reading"
          value={formatSensorValue(sensor, highestValue)}
        />
      )}
      {thresholdMin !== null && lowestValue < thresholdMin && (
        <ListRow
          title="Lowest reading"
          value={formatSensorValue(sensor, lowestValue)}
        />
      )}
    </ListSection>
  );
}

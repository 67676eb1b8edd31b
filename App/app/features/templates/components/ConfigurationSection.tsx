import {
  describeThresholdRange,
  formatDuration,
  SENSOR_LABELS,
  SENSORS,
  type TagConfiguration,
} from '@haulfinch/data';

import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';

interface Props {
  configuration: TagConfiguration;
  profileName?: string;
}

export function ConfigurationSection({
  configuration: { thresholds, loggingIntervalS },
  profileName,
}: Props) {
  return (
    <ListSection header="Settings">
      {profileName !== undefined && (
        <ListRow title="Active profile" value={profileName} />
      )}
      {SENSORS.map(sensor => {
        const { enabled, min, max } = thresholds[sensor];
        return (
          <ListRow
            key={sensor}
            title={SENSOR_LABELS[sensor]}
            value={enabled ? describeThresholdRange(sensor, min, max) : 'Off'}
          />
        );
      })}
      <ListRow
        title="Logging interval"
        value={formatDuration(loggingIntervalS)}
      />
    </ListSection>
  );
}

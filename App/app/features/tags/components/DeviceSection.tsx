import { describePosition, type Tag } from '@haulfinch/data';

import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { formatDateTime } from '@app/utils/timeText';

export function DeviceSection({ tag }: { tag: Tag }) {
  return (
    <ListSection header="Device">
      <ListRow title="Device ID" value={tag.deviceId} />
      <ListRow title="Model" value={tag.model} />
      <ListRow title="Firmware" value={tag.firmware} />
      <ListRow title="Battery" value={`${tag.batteryPct} %`} />
      <ListRow
        title="Operating hours"
        value={tag.operatingHours.toLocaleString('en')}
      />
      <ListRow title="Last seen" value={formatDateTime(tag.lastSeenAt)} />
      <ListRow
        title="Last position"
        subtitle={
          tag.lastPositionAt ? formatDateTime(tag.lastPositionAt) : undefined
        }
        value={describePosition({ lat: tag.lastLat, lng: tag.lastLng })}
      />
    </ListSection>
  );
}

import { type Acceleration, formatNumber } from '@haulfinch/data';

import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';

const AXES = ['x', 'y', 'z'] as const;

export function CalibrationSection({
  offset,
}: {
  offset: Acceleration | null;
}) {
  return (
    <ListSection header="Calibration offset">
      {offset ? (
        AXES.map(axis => (
          <ListRow
            key={axis}
            title={`${axis.toUpperCase()} axis`}
            value={`${formatNumber(Number(offset[axis].toFixed(2)))} g`}
          />
        ))
      ) : (
        <ListRow title="Not calibrated" titleTone="muted" />
      )}
    </ListSection>
  );
}

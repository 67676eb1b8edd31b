import { useState } from 'react';

import { Chip } from '@app/components/Chip';
import { ListSection } from '@app/components/ListSection';
import { Stack } from '@app/components/Stack';
import { SwitchRow } from '@app/components/SwitchRow';
import { useServices } from '@app/services/ServicesContext';
import { formatDate } from '@app/utils/timeText';

import { setRangeEnd } from '../dateRange';
import type { TimelineFilter } from '../endpoints';

interface Props {
  filter: TimelineFilter;
  onChange(changes: TimelineFilter): void;
}

export function TimelineFilterBar({ filter, onChange }: Props) {
  const { DatePicker } = useServices().views;
  const [picker, setPicker] = useState<{ end: 'from' | 'to'; date: Date }>();
  const { from, to } = filter;

  function renderDateChip(end: 'from' | 'to', label: string) {
    const timestamp = filter[end];
    return (
      <Chip
        role="button"
        icon="calendar"
        label={`${label} ${timestamp ? formatDate(timestamp) : 'any date'}`}
        isSelected={timestamp !== undefined}
        onPress={() =>
          setPicker({ end, date: new Date(timestamp ?? Date.now()) })
        }
      />
    );
  }

  return (
    <Stack gap={6}>
      <Stack isHorizontal gap={8}>
        {renderDateChip('from', 'From')}
        {renderDateChip('to', 'To')}
        {(from ?? to) && (
          <Chip
            role="button"
            icon="close"
            label="Clear dates"
            isSelected={false}
            onPress={() => onChange({ from: undefined, to: undefined })}
          />
        )}
      </Stack>
      <ListSection>
        <SwitchRow
          title="Hide ordinary readings"
          isOn={filter.excludesOrdinaryEvents === true}
          onChange={excludesOrdinaryEvents =>
            onChange({ excludesOrdinaryEvents })
          }
        />
      </ListSection>
      {picker && (
        <DatePicker
          title={picker.end === 'from' ? 'First day' : 'Last day'}
          mode="date"
          initialDate={picker.date}
          onCancel={() => setPicker(undefined)}
          onConfirm={day => {
            setPicker(undefined);
            onChange(setRangeEnd(filter, picker.end, day));
          }}
        />
      )}
    </Stack>
  );
}

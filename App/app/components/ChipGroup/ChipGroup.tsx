import { View } from 'react-native';

import { Chip } from '@app/components/Chip';
import type { IconName } from '@app/components/Icon';
import { SectionHeader } from '@app/components/ListSection';
import { Stack } from '@app/components/Stack';
import type { Tone } from '@app/theme';
import { toggleValue } from '@app/utils/toggleValue';

interface Props<Value> {
  header: string;
  options: readonly {
    value: NoInfer<Value>;
    label: string;
    icon?: IconName;
    tone?: Tone;
  }[];
  selectedValues: Value[];
  onChange(selectedValues: Value[]): void;
}

/** A multiple choice. Without options it renders nothing. */
export function ChipGroup<Value extends string | null>(props: Props<Value>) {
  const { header, options, selectedValues, onChange } = props;
  if (options.length === 0) return null;
  return (
    <View>
      <SectionHeader title={header} isInset={false} />
      <Stack isHorizontal gap={8}>
        {options.map(({ value, label, icon, tone }) => (
          <Chip
            key={String(value)}
            label={label}
            icon={icon}
            iconTone={tone}
            isSelected={selectedValues.includes(value)}
            onPress={() => onChange(toggleValue(selectedValues, value))}
          />
        ))}
      </Stack>
    </View>
  );
}

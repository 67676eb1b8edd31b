import { View } from 'react-native';

import { Chip } from '@app/components/Chip';
import { SectionHeader } from '@app/components/ListSection';
import { Stack } from '@app/components/Stack';

import { TEMPLATE_PRESETS, type TemplatePreset } from '../presets';

export function PresetChips({
  onSelect,
}: {
  onSelect(preset: TemplatePreset): void;
}) {
  return (
    <View>
      <SectionHeader title="Start from a preset" isInset={false} />
      <Stack isHorizontal gap={8}>
        {TEMPLATE_PRESETS.map(preset => (
          <Chip
            key={preset.name}
            role="button"
            label={preset.name}
            isSelected={false}
            onPress={() => onSelect(preset)}
          />
        ))}
      </Stack>
    </View>
  );
}

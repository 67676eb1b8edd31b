import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Stack } from '@app/components/Stack';
import { useScreenScrollProps } from '@app/hooks/useScreenScrollProps';
import { SECTION_GAP } from '@app/theme';

export function ScreenScrollView({ children }: { children: ReactNode }) {
  return (
    <ScrollView {...useScreenScrollProps()}>
      <Stack gap={SECTION_GAP}>{children}</Stack>
    </ScrollView>
  );
}

import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Stack } from '@app/components/Stack';
import { useScreenScrollProps } from '@app/hooks/useScreenScrollProps';

export function ScreenScrollView({ children }: { children: ReactNode }) {
  return (
    <ScrollView {...useScreenScrollProps()}>
      <Stack gap={20}>{children}</Stack>
    </ScrollView>
  );
}

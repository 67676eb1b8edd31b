import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { type Tone, useAppTheme } from '@app/theme';

export function Badge({ label, tone }: { label: string; tone: Tone }) {
  const { tones } = useAppTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].container }]}>
      <AppText variant="labelMedium" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: 6, paddingHorizontal: 7, paddingVertical: 1 },
});

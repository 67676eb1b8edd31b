import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { useAppTheme } from '@app/theme';

import { SIGNAL_LEVELS, WEAK_SIGNAL_LEVEL } from '../signalLevel';

export function SignalBars({ level }: { level: number }) {
  const { colors, tones } = useAppTheme();
  const isWeak = level === WEAK_SIGNAL_LEVEL;
  const { color } = isWeak ? tones.warning : tones.primary;

  return (
    <View
      collapsable={false}
      aria-label={
        isWeak ? 'Weak signal' : `Signal ${level} of ${SIGNAL_LEVELS.length}`
      }
      style={styles.bars}
    >
      {isWeak && (
        <AppText variant="labelSmall" tone="warning" style={styles.label}>
          weak
        </AppText>
      )}
      {SIGNAL_LEVELS.map(barLevel => {
        const backgroundColor =
          barLevel <= level ? color : colors.outlineVariant;
        return (
          <View
            key={barLevel}
            style={[styles.bar, { height: 3 + 3 * barLevel, backgroundColor }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
    paddingRight: 3,
  },
  bar: { width: 4, borderRadius: 1 },
  label: { paddingRight: 3 },
});

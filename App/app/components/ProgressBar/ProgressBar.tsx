import { StyleSheet, View } from 'react-native';

import { type Tone, useAppTheme } from '@app/theme';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({ fraction, tone = 'primary' }: Props) {
  const { color, container } = useAppTheme().tones[tone];
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: container }]}
    >
      <View style={{ flex: 1, width: `${percent}%`, backgroundColor: color }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: 8,
    borderRadius: 4,
    overflow: 'hidden',
  },
});

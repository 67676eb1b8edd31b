import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@app/components/Icon';
import { type Tone, useAppTheme } from '@app/theme';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 36 }: Props) {
  const { tones } = useAppTheme();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.28,
    backgroundColor: tones[tone].container,
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.6)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

import { StyleSheet } from 'react-native';

import type { Action } from '@app/components/ActionButton';
import { Icon, type IconName } from '@app/components/Icon';
import { Touchable } from '@app/components/Touchable';
import { MIN_TARGET_SIZE, type Tone } from '@app/theme';

interface Props extends Action {
  icon: IconName;
  tone?: Tone;
}

export function IconButton({ label, icon, tone = 'primary', onPress }: Props) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} tone={tone} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

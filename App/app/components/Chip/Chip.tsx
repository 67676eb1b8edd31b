import { StyleSheet, View } from 'react-native';

import type { Action } from '@app/components/ActionButton';
import { AppText } from '@app/components/AppText';
import { Icon, type IconName } from '@app/components/Icon';
import { Touchable } from '@app/components/Touchable';
import { MIN_TARGET_SIZE, type Tone, useAppTheme } from '@app/theme';

interface Props extends Action {
  isSelected: boolean;
  icon?: IconName;
  iconTone?: Tone;
  role?: 'checkbox' | 'radio' | 'button';
}

export function Chip({ role = 'checkbox', ...props }: Props) {
  const { label, isSelected, icon } = props;
  const { colors } = useAppTheme();
  const color = isSelected ? colors.onPrimary : undefined;
  const backgroundColor = isSelected ? colors.primary : colors.surface;

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => props.onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor }]}>
        {icon && (
          <Icon name={icon} size={18} tone={props.iconTone} color={color} />
        )}
        <AppText
          variant="labelMedium"
          style={[styles.label, { color: color ?? colors.onSurface }]}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  target: {
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 38,
    minWidth: MIN_TARGET_SIZE,
    justifyContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    borderRadius: 10,
  },
});

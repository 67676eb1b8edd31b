import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@app/components/AppText';
import { Icon, type IconName } from '@app/components/Icon';
import { Touchable } from '@app/components/Touchable';
import {
  type AppTheme,
  CORNER_RADIUS,
  MIN_TARGET_SIZE,
  ROW_HEIGHT,
  type Tone,
  useAppTheme,
} from '@app/theme';

type Variant = 'filled' | 'tonal' | 'text';

export interface Action {
  label: string;
  onPress(): void;
}

interface Props extends Action {
  icon?: IconName;
  variant?: Variant;
  tone?: Tone;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function ActionButton({
  label,
  onPress,
  icon,
  variant = 'filled',
  tone = 'primary',
  isDisabled = false,
  isBusy = false,
}: Props) {
  const theme = useAppTheme();
  const { color, backgroundColor } = isDisabled
    ? getColors(theme, variant === 'text' ? 'text' : 'tonal', 'muted')
    : getColors(theme, variant, tone);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'text' && styles.textButton,
        { backgroundColor },
      ]}
    >
      {isBusy && <ActivityIndicator color={color} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <AppText variant="titleMedium" style={[styles.label, { color }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

function getColors({ tones, colors }: AppTheme, variant: Variant, tone: Tone) {
  const { color, container } = tones[tone];
  switch (variant) {
    case 'filled':
      return { color: colors.onPrimary, backgroundColor: color };
    case 'tonal':
      return { color, backgroundColor: container };
    case 'text':
      return { color, backgroundColor: 'transparent' };
  }
}

const styles = StyleSheet.create({
  button: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: CORNER_RADIUS,
  },
  textButton: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 12 },
  label: { flexShrink: 1, textAlign: 'center' },
});

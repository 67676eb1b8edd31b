import { Children, type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { type Tone, useAppTheme } from '@app/theme';

import { joinUnits } from './joinUnits';

type Props = ComponentProps<typeof Text> & {
  tone?: Tone;
  /** Gives every digit the same width, for readings and counters. */
  isTabular?: boolean;
};

export function AppText({
  variant = 'bodyLarge',
  tone,
  isTabular,
  style,
  children,
  ...textProps
}: Props) {
  const { tones } = useAppTheme();
  return (
    <Text
      {...textProps}
      variant={variant}
      style={[
        tone && { color: tones[tone].color },
        isTabular && styles.tabular,
        style,
      ]}
    >
      {Children.map(children, child =>
        typeof child === 'string' ? joinUnits(child) : child,
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});

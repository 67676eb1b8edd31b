import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

import { type Tone, useAppTheme } from '@app/theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
}

/** Decorative: the text beside it, or its control's label, carries the meaning. */
export function Icon({ name, size = 22, tone = 'muted', color }: Props) {
  const { tones } = useAppTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? tones[tone].color}
    />
  );
}

import { StyleSheet } from 'react-native';

import { AppText } from '@app/components/AppText';
import { SCREEN_MARGIN } from '@app/theme';

interface Props {
  title: string;
  /** Aligns the title with the text of a card's rows. */
  isInset?: boolean;
}

export function SectionHeader({ title, isInset = true }: Props) {
  return (
    <AppText
      role="heading"
      variant="labelSmall"
      tone="muted"
      style={[styles.header, isInset && styles.inset]}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SCREEN_MARGIN },
  header: {
    paddingTop: 4,
    paddingBottom: 8,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});

import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { ListCell } from '@app/components/ListCell';
import { SCREEN_MARGIN } from '@app/theme';

interface Props {
  header?: string;
  footer?: string;
  /** Each child is one row of the card. */
  children: ReactNode;
}

export function ListSection({ header, footer, children }: Props) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {header !== undefined && <SectionHeader title={header} />}
      {rows.map((row, index) => (
        <ListCell
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        >
          {row}
        </ListCell>
      ))}
      {footer !== undefined && (
        <AppText variant="bodySmall" tone="muted" style={styles.footer}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

interface HeaderProps {
  title: string;
  /** Aligns the title with the text of a card's rows. */
  isInset?: boolean;
}

export function SectionHeader({ title, isInset = true }: HeaderProps) {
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
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
});

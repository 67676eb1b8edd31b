import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { ListCell } from '@app/components/ListCell';
import { SCREEN_MARGIN } from '@app/theme';

import { SectionHeader } from './SectionHeader';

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

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
});

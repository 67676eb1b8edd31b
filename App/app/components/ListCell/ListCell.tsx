import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS, SCREEN_MARGIN, useAppTheme } from '@app/theme';

interface Props {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One slice of a rounded card, so that a virtualised list can look like one. */
export function ListCell({ isFirst, isLast, children }: Props) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        { backgroundColor: colors.surface },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && (
        <View
          style={[styles.separator, { backgroundColor: colors.outlineVariant }]}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  first: {
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
    overflow: 'hidden',
  },
  last: {
    borderBottomLeftRadius: CORNER_RADIUS,
    borderBottomRightRadius: CORNER_RADIUS,
    overflow: 'hidden',
  },
  separator: { height: StyleSheet.hairlineWidth, marginLeft: SCREEN_MARGIN },
});

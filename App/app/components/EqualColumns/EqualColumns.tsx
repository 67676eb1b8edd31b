import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

/** Lays its children out side by side, or below each other with large text. */
export function EqualColumns({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  if (fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE) {
    return <View style={styles.stack}>{children}</View>;
  }
  return (
    <View style={styles.row}>
      {Children.map(children, child => (
        <View style={styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 10 },
  row: { flexDirection: 'row', gap: 10 },
  column: { flex: 1 },
});

import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsTextLarge } from '@app/hooks/useIsTextLarge';

/** Lays its children out side by side, or below each other with large text. */
export function EqualColumns({ children }: { children: ReactNode }) {
  const isTextLarge = useIsTextLarge();
  if (isTextLarge) {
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

import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '@app/theme';

/** A list row of form fields, side by side and equally wide. */
export function FieldRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.map(children, field => (
        <View style={styles.field}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
    paddingBottom: SCREEN_MARGIN,
  },
  field: { flex: 1 },
});

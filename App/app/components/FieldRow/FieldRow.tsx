import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '@app/theme';

/** A list row that holds form fields. */
export function FieldRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { gap: 12, padding: SCREEN_MARGIN, paddingTop: 12 },
});

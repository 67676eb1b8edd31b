import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props {
  gap?: number;
  /** A horizontal stack wraps, so that large text is not clipped. */
  isHorizontal?: boolean;
  children: ReactNode;
}

export function Stack({ gap = 12, isHorizontal, children }: Props) {
  return (
    <View style={isHorizontal ? [styles.row, { columnGap: gap }] : { gap }}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: 2,
  },
});

import { type ScrollViewProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '@app/theme';

/** The props that every screen's scroll view or list shares. */
export function useScreenScrollProps() {
  const { bottom } = useSafeAreaInsets();
  return {
    // Lets an iOS large title collapse as the content scrolls.
    contentInsetAdjustmentBehavior: 'automatic',
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'interactive',
    contentContainerStyle: [
      styles.content,
      { paddingBottom: SCREEN_MARGIN + bottom },
    ],
  } satisfies ScrollViewProps;
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    padding: SCREEN_MARGIN,
  },
});

import { Children, type ReactNode, use, useState } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, useAppTheme } from '@app/theme';

interface Props {
  /** A `ScreenScrollView` or a `ScreenList`. */
  children: ReactNode;
  /** The main action. It stays above the keyboard and the home bar. */
  footer?: ReactNode;
}

export function ScreenLayout({ children, footer }: Props) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const [screenHeight, setScreenHeight] = useState(windowHeight);

  const footerStyle = {
    backgroundColor: colors.surface,
    borderTopColor: colors.outlineVariant,
    paddingBottom: tabBarHeight > 0 ? 0 : insets.bottom,
  };
  return (
    <View
      style={[
        styles.fill,
        { paddingLeft: insets.left, paddingRight: insets.right },
      ]}
      onLayout={event => setScreenHeight(event.nativeEvent.layout.height)}
    >
      {/* An edge-to-edge Android window does not resize for the keyboard. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={
          windowHeight - screenHeight - tabBarHeight - footerStyle.paddingBottom
        }
        style={styles.fill}
      >
        {children}
        {Children.toArray(footer).length > 0 && (
          <View style={[styles.footer, footerStyle]}>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.footerContent}
            >
              {footer}
            </ScrollView>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // With large text, a notice and a button can be taller than the screen.
  footer: { maxHeight: '60%', borderTopWidth: StyleSheet.hairlineWidth },
  footerContent: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
  },
});

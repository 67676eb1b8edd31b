import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@app/components/AppText';
import { BrandMark } from '@app/components/BrandMark';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScreenScrollView } from '@app/components/ScreenScrollView';

interface Props {
  title: string;
  message: string;
  footer: ReactNode;
  children?: ReactNode;
}

/** A screen without a navigation bar: the app's mark, a title and a message. */
export function IntroLayout({ title, message, footer, children }: Props) {
  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <ScreenLayout footer={footer}>
        <ScreenScrollView>
          <View style={styles.intro}>
            <BrandMark size={64} />
            <AppText role="heading" variant="headlineLarge">
              {title}
            </AppText>
            <AppText tone="muted">{message}</AppText>
          </View>
          {children}
        </ScreenScrollView>
      </ScreenLayout>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  intro: { gap: 12, paddingTop: 24, paddingBottom: 4 },
});

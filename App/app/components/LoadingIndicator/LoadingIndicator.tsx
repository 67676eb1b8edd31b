import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAppTheme } from '@app/theme';

export function LoadingIndicator() {
  const { colors } = useAppTheme();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel="Loading"
      size="large"
      color={colors.primary}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { padding: 32 },
});

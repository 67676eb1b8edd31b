import { useMemo } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { NavigationContainer } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import type { AppRuntime } from '@app/createAppRuntime';
import { AppNavigator } from '@app/navigation/AppNavigator';
import { CrashScreen } from '@app/screens/CrashScreen';
import { ServicesContext } from '@app/services/ServicesContext';
import { createNavigationTheme, darkTheme, lightTheme } from '@app/theme';

export function App({ runtime }: { runtime: AppRuntime }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  function logRenderError(error: unknown): void {
    runtime.logger.error(`Rendering failed: ${String(error)}`, error);
  }

  return (
    <GestureHandlerRootView>
      <ServicesContext value={runtime.services}>
        <StoreProvider store={runtime.store}>
          <SafeAreaProvider
            style={{ backgroundColor: theme.colors.background }}
          >
            <PaperProvider theme={theme}>
              <StatusBar
                barStyle={theme.dark ? 'light-content' : 'dark-content'}
              />
              <ErrorBoundary
                FallbackComponent={CrashScreen}
                onError={logRenderError}
              >
                <NavigationContainer theme={navigationTheme}>
                  <AppNavigator />
                </NavigationContainer>
              </ErrorBoundary>
            </PaperProvider>
          </SafeAreaProvider>
        </StoreProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

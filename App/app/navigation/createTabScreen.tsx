import type { ComponentType } from 'react';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { FONTS, useAppTheme } from '@app/theme';

const Stack = createNativeStackNavigator();

/** Wraps a tab's screen in a native stack: only that has iOS large titles. */
export function createTabScreen(title: string, component: ComponentType) {
  return function TabScreen() {
    const { colors } = useAppTheme();
    return (
      <Stack.Navigator
        screenOptions={{
          headerLargeTitleEnabled: true,
          headerLargeTitleShadowVisible: false,
          headerLargeStyle: { backgroundColor: colors.background },
          headerLargeTitleStyle: FONTS.heavy,
          headerTitleStyle: FONTS.bold,
        }}
      >
        <Stack.Screen name={title} component={component} />
      </Stack.Navigator>
    );
  };
}

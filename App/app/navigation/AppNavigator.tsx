import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { IconButton } from '@app/components/IconButton';
import { SignInScreen } from '@app/features/auth/screens/SignInScreen';
import {
  selectIsSessionRestored,
  selectSession,
} from '@app/features/auth/slice';
import { SetupScreen } from '@app/features/configuration/screens/SetupScreen';
import { useAppNavigation } from '@app/hooks/useAppNavigation';
import { useAppSelector } from '@app/redux/hooks';
import { TagDetailScreen } from '@app/screens/TagDetailScreen';
import { FONTS } from '@app/theme';

import { MainTabs } from './MainTabs';
import type { AppStackParamList } from './types';

const Stack = createNativeStackNavigator<AppStackParamList>();

export function AppNavigator() {
  const isSessionRestored = useAppSelector(selectIsSessionRestored);
  const session = useAppSelector(selectSession);
  if (!isSessionRestored) return null;

  return (
    <Stack.Navigator
      screenOptions={{
        headerBackButtonDisplayMode: 'minimal',
        headerTitleStyle: FONTS.bold,
      }}
    >
      {session ? (
        renderSignedInScreens()
      ) : (
        <Stack.Screen
          name="SignIn"
          component={SignInScreen}
          options={{ title: 'Sign in', headerShown: false }}
        />
      )}
    </Stack.Navigator>
  );
}

function renderSignedInScreens() {
  return (
    <>
      <Stack.Screen
        name="Main"
        component={MainTabs}
        options={{ title: 'Home', headerShown: false }}
      />
      <Stack.Screen
        name="TagDetail"
        component={TagDetailScreen}
        options={{ title: 'Tag' }}
      />
      <Stack.Group
        screenOptions={{
          presentation: 'modal',
          headerLeft: () => <CloseButton />,
        }}
      >
        <Stack.Screen
          name="Setup"
          component={SetupScreen}
          options={{ title: 'Set up tag' }}
        />
      </Stack.Group>
    </>
  );
}

function CloseButton() {
  const navigation = useAppNavigation();
  return <IconButton icon="close" label="Close" onPress={navigation.goBack} />;
}

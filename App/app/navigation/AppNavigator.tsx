import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { IconButton } from '@app/components/IconButton';
import { AcknowledgeScreen } from '@app/features/alerts/screens/AcknowledgeScreen';
import { SignInScreen } from '@app/features/auth/screens/SignInScreen';
import {
  selectIsSessionRestored,
  selectSession,
} from '@app/features/auth/slice';
import { CalibrateScreen } from '@app/features/calibration/screens/CalibrateScreen';
import { ConfigureScreen } from '@app/features/configuration/screens/ConfigureScreen';
import { SetupScreen } from '@app/features/configuration/screens/SetupScreen';
import { NearbyFilterScreen } from '@app/features/nearby/screens/NearbyFilterScreen';
import { PermissionsScreen } from '@app/features/permissions/screens/PermissionsScreen';
import { selectIsGatePassed } from '@app/features/permissions/slice';
import { BulkReadOutScreen } from '@app/features/read-out/screens/BulkReadOutScreen';
import { RenameScreen } from '@app/features/tags/screens/RenameScreen';
import { UploadsScreen } from '@app/features/uploads/screens/UploadsScreen';
import { useAppNavigation } from '@app/hooks/useAppNavigation';
import { useAppSelector } from '@app/redux/hooks';
import { EventDetailScreen } from '@app/screens/EventDetailScreen';
import { TagDetailScreen } from '@app/screens/TagDetailScreen';
import { FONTS } from '@app/theme';

import { MainTabs } from './MainTabs';
import type { AppStackParamList } from './types';

const Stack = createNativeStackNavigator<AppStackParamList>();

export function AppNavigator() {
  const isSessionRestored = useAppSelector(selectIsSessionRestored);
  const session = useAppSelector(selectSession);
  const isGatePassed = useAppSelector(selectIsGatePassed);
  if (!isSessionRestored) return null;

  return (
    <Stack.Navigator
      screenOptions={{
        headerBackButtonDisplayMode: 'minimal',
        headerTitleStyle: FONTS.bold,
      }}
    >
      {!session && (
        <Stack.Screen
          name="SignIn"
          component={SignInScreen}
          options={{ title: 'Sign in', headerShown: false }}
        />
      )}
      {session && !isGatePassed && (
        <Stack.Screen
          name="Permissions"
          component={PermissionsScreen}
          options={{ title: 'Allow access', headerShown: false }}
        />
      )}
      {session && isGatePassed && renderSignedInScreens()}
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
      <Stack.Screen
        name="BulkReadOut"
        component={BulkReadOutScreen}
        options={{ title: 'Read out all' }}
      />
      <Stack.Screen
        name="EventDetail"
        component={EventDetailScreen}
        options={{ title: 'Reading' }}
      />
      <Stack.Screen name="Uploads" component={UploadsScreen} />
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
        <Stack.Screen
          name="NearbyFilter"
          component={NearbyFilterScreen}
          options={{ title: 'Filters' }}
        />
        <Stack.Screen name="Configure" component={ConfigureScreen} />
        <Stack.Screen name="Calibrate" component={CalibrateScreen} />
        <Stack.Screen name="Acknowledge" component={AcknowledgeScreen} />
        <Stack.Screen name="Rename" component={RenameScreen} />
      </Stack.Group>
    </>
  );
}

function CloseButton() {
  const navigation = useAppNavigation();
  return <IconButton icon="close" label="Close" onPress={navigation.goBack} />;
}

import { SignInScreen } from '@app/features/auth/screens/SignInScreen';
import {
  selectIsSessionRestored,
  selectSession,
} from '@app/features/auth/slice';
import { PermissionsScreen } from '@app/features/permissions/screens/PermissionsScreen';
import { selectIsGatePassed } from '@app/features/permissions/slice';
import { useAppSelector } from '@app/redux/hooks';
import { FONTS } from '@app/theme';

import { Navigator, Screen } from './AppStack';
import {
  renderManagerScreens,
  renderModalScreens,
  renderStackScreens,
} from './signedInScreens';

export function AppNavigator() {
  const isSessionRestored = useAppSelector(selectIsSessionRestored);
  const session = useAppSelector(selectSession);
  const isGatePassed = useAppSelector(selectIsGatePassed);
  if (!isSessionRestored) return null;

  function renderScreens() {
    if (!session) {
      return (
        <Screen
          name="SignIn"
          component={SignInScreen}
          options={{ title: 'Sign in', headerShown: false }}
        />
      );
    }
    if (!isGatePassed) {
      return (
        <Screen
          name="Permissions"
          component={PermissionsScreen}
          options={{ title: 'Allow access', headerShown: false }}
        />
      );
    }
    return (
      <>
        {renderStackScreens()}
        {renderModalScreens()}
        {session.user.role === 'manager' && renderManagerScreens()}
      </>
    );
  }

  return (
    <Navigator
      screenOptions={{
        headerBackButtonDisplayMode: 'minimal',
        headerTitleStyle: FONTS.bold,
      }}
    >
      {renderScreens()}
    </Navigator>
  );
}

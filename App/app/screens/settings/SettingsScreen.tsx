import { ListRow } from '@app/components/ListRow';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { NotificationSettings } from '@app/features/alerts/components/NotificationSettings';
import { AccountSettings } from '@app/features/auth/components/AccountSettings';
import { selectIsManager } from '@app/features/auth/slice';
import { ScanSettings } from '@app/features/scanning/components/ScanSettings';
import { SignOutRow } from '@app/features/uploads/components/SignOutRow';
import { useAppNavigation } from '@app/hooks/useAppNavigation';
import { useAppSelector } from '@app/redux/hooks';

import { AboutSection } from './AboutSection';

export function SettingsScreen() {
  const navigation = useAppNavigation();
  const isManager = useAppSelector(selectIsManager);
  return (
    <ScreenLayout>
      <ScreenScrollView>
        <AccountSettings>
          {isManager && (
            <ListRow
              icon="account-multiple"
              title="Team"
              onPress={() => navigation.navigate('Team')}
            />
          )}
          <SignOutRow />
        </AccountSettings>
        <NotificationSettings />
        <ScanSettings />
        <AboutSection />
      </ScreenScrollView>
    </ScreenLayout>
  );
}

import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { NotificationSettings } from '@app/features/alerts/components/NotificationSettings';
import { AccountSettings } from '@app/features/auth/components/AccountSettings';
import { ScanSettings } from '@app/features/scanning/components/ScanSettings';
import { SignOutRow } from '@app/features/uploads/components/SignOutRow';

import { AboutSection } from './AboutSection';

export function SettingsScreen() {
  return (
    <ScreenLayout>
      <ScreenScrollView>
        <AccountSettings>
          <SignOutRow />
        </AccountSettings>
        <NotificationSettings />
        <ScanSettings />
        <AboutSection />
      </ScreenScrollView>
    </ScreenLayout>
  );
}

import { ListRow } from '@app/components/ListRow';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { NotificationSettings } from '@app/features/alerts/components/NotificationSettings';
import { AccountSettings } from '@app/features/auth/components/AccountSettings';
import { signOut } from '@app/features/auth/session';
import { ScanSettings } from '@app/features/scanning/components/ScanSettings';
import { useAppDispatch } from '@app/redux/hooks';

export function SettingsScreen() {
  const dispatch = useAppDispatch();
  return (
    <ScreenLayout>
      <ScreenScrollView>
        <AccountSettings>
          <ListRow
            icon="logout"
            iconTone="muted"
            title="Sign out"
            accessory={null}
            onPress={() => dispatch(signOut())}
          />
        </AccountSettings>
        <NotificationSettings />
        <ScanSettings />
      </ScreenScrollView>
    </ScreenLayout>
  );
}

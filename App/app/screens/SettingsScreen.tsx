import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { ScanSettings } from '@app/features/scanning/components/ScanSettings';

export function SettingsScreen() {
  return (
    <ScreenLayout>
      <ScreenScrollView>
        <ScanSettings />
      </ScreenScrollView>
    </ScreenLayout>
  );
}

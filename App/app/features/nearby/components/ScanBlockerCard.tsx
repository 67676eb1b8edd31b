import { EmptyState, type EmptyStateProps } from '@app/components/EmptyState';
import type { ScanBlocker } from '@app/features/scanning/selectors';
import { scanEnabledChanged } from '@app/features/scanning/slice';
import { useAppNavigation } from '@app/hooks/useAppNavigation';
import { useAppDispatch } from '@app/redux/hooks';
import { useServices } from '@app/services/ServicesContext';
import type { SettingsPage } from '@app/services/types';

/** Stands in place of the list, with the button that resolves `blocker`. */
export function ScanBlockerCard({ blocker }: { blocker: ScanBlocker }) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { device, systemSettings } = useServices();
  const isIos = device.os === 'ios';

  function createSettingsAction(page: SettingsPage) {
    return {
      label: 'Open settings',
      onPress: () => void systemSettings.openPage(page),
    };
  }

  const cards: Record<ScanBlocker, EmptyStateProps> = {
    bluetoothDenied: {
      icon: 'bluetooth-off',
      title: 'Bluetooth access is needed',
      message: `Haulfinch can't find tags without it. In the settings, allow "${isIos ? 'Bluetooth' : 'Nearby devices'}".`,
      action: createSettingsAction('app'),
    },
    bluetoothOff: {
      icon: 'bluetooth-off',
      title: 'Bluetooth is off',
      message: isIos
        ? 'To find tags, turn it on in Control Centre or under Settings > Bluetooth.'
        : 'Turn it on to find tags.',
      action: createSettingsAction('bluetooth'),
    },
    bluetoothUnsupported: {
      icon: 'cellphone-off',
      title: "Bluetooth isn't available",
      message:
        'This device has no Bluetooth, or its administrator has blocked it. It can still show what other phones have read.',
      action: {
        label: 'Show all tags',
        onPress: () => navigation.navigate('Main', { screen: 'AllTagsTab' }),
      },
    },
    locationDenied: {
      icon: 'map-marker-off',
      title: 'Location access is needed',
      message:
        'This version of Android finds tags only for apps that may use location. In the settings, allow "Location".',
      action: createSettingsAction('app'),
    },
    locationOff: {
      icon: 'map-marker-off',
      title: 'Location is switched off',
      message: 'This version of Android finds tags only while location is on.',
      action: createSettingsAction('location'),
    },
    scanFailing: {
      icon: 'bluetooth-settings',
      title: "Your phone won't scan",
      message:
        'Haulfinch keeps trying. Turning Bluetooth off and on again usually helps.',
      action: createSettingsAction('bluetooth'),
    },
    scanDisabled: {
      icon: 'pause-circle-outline',
      title: 'Scanning is off',
      message: 'Tags are not found, and their positions are not reported.',
      action: {
        label: 'Turn on scanning',
        onPress: () => dispatch(scanEnabledChanged(true)),
      },
    },
  };
  return <EmptyState tone="warning" {...cards[blocker]} />;
}

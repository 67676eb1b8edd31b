import type { FakeServices } from '../fakes/createFakeServices';
import type { PermissionGroup } from '../fakes/FakePermissions';

/** A switch in the system settings of this tab's phone. */
interface PhoneSetting {
  label: string;
  isOnByDefault: boolean;
  applyValue(services: FakeServices, isOn: boolean): void;
}

export const RADIO_SETTINGS: PhoneSetting[] = [
  {
    label: 'Airplane mode',
    isOnByDefault: false,
    applyValue: ({ network }, isOn) => network.setAirplaneMode(isOn),
  },
  {
    label: 'Bluetooth on',
    isOnByDefault: true,
    applyValue: ({ bleCentral }, isOn) =>
      bleCentral.setState(isOn ? 'PoweredOn' : 'PoweredOff'),
  },
];

export const PERMISSION_SETTINGS: PhoneSetting[] = [
  createPermissionSetting('Allow Bluetooth', 'bluetooth'),
  createPermissionSetting('Allow location', 'location'),
  {
    label: 'Allow notifications',
    isOnByDefault: true,
    applyValue(services, isOn) {
      services.notifications.setAllowed(isOn);
      simulateReturnFromSettings(services);
    },
  },
  {
    label: 'Allow alert channel',
    isOnByDefault: true,
    applyValue(services, isOn) {
      services.notifications.setChannelBlocked(!isOn);
      simulateReturnFromSettings(services);
    },
  },
  {
    label: 'Battery optimisation',
    isOnByDefault: true,
    applyValue(services, isOn) {
      services.backgroundTasks.setBatteryOptimized(isOn);
      simulateReturnFromSettings(services);
    },
  },
];

export function readSetting({ label, isOnByDefault }: PhoneSetting): boolean {
  const storedValue = sessionStorage.getItem(`setting:${label}`);
  return storedValue === null ? isOnByDefault : storedValue === 'true';
}

export function writeSetting({ label }: PhoneSetting, isOn: boolean): void {
  sessionStorage.setItem(`setting:${label}`, String(isOn));
}

/** The permission fakes persist their own state; the radio fakes do not. */
export function restoreRadioSettings(services: FakeServices): void {
  for (const setting of RADIO_SETTINGS) {
    setting.applyValue(services, readSetting(setting));
  }
}

function createPermissionSetting(
  label: string,
  group: PermissionGroup,
): PhoneSetting {
  return {
    label,
    isOnByDefault: true,
    applyValue(services, isOn) {
      services.permissions.setUserChoice(group, isOn ? 'allow' : 'deny');
      services.permissions.setGranted(group, isOn);
      simulateReturnFromSettings(services);
    },
  };
}

/** An app learns of a changed permission only on returning to the foreground. */
function simulateReturnFromSettings({ lifecycle }: FakeServices): void {
  lifecycle.setForeground(false);
  lifecycle.setForeground(true);
}

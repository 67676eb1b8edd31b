import type { Permission } from 'react-native-permissions';

import type { DeviceDetails } from '@app/services/types';

const ANDROID_12_API_LEVEL = 31;

/** Android 11 and older treat a Bluetooth scan as a use of location. */
export function isLocationRequiredToScan({
  androidApiLevel,
}: DeviceDetails): boolean {
  return androidApiLevel !== null && androidApiLevel < ANDROID_12_API_LEVEL;
}

export function getBluetoothPermissions(device: DeviceDetails): Permission[] {
  if (device.os === 'ios') return ['ios.permission.BLUETOOTH'];
  if (isLocationRequiredToScan(device)) return [];
  return [
    'android.permission.BLUETOOTH_SCAN',
    'android.permission.BLUETOOTH_CONNECT',
  ];
}

/** The permission for precise location comes first. */
export function getLocationPermissions(device: DeviceDetails): Permission[] {
  if (device.os === 'ios') return ['ios.permission.LOCATION_WHEN_IN_USE'];
  // Android 12 ignores a request for precise location alone.
  return [
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ];
}

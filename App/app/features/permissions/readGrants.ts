import type { AppServices } from '@app/services/types';

import {
  getBluetoothPermissions,
  getLocationPermissions,
  isLocationRequiredToScan,
} from './platformPermissions';
import type { PermissionBlocker, PermissionGrants } from './slice';

/** Reads the system's permissions and switches. It never prompts. */
export async function readGrants(
  services: AppServices,
): Promise<PermissionGrants> {
  const { device, permissions } = services;
  const [
    bluetooth,
    location,
    isLocationEnabled,
    notificationStatus,
    isNotificationMuted,
    isBatteryOptimized,
  ] = await Promise.all([
    permissions.check(getBluetoothPermissions(device)),
    permissions.check(getLocationPermissions(device)),
    services.location.isEnabled(),
    services.notifications.getStatus(),
    services.notifications.isMuted(),
    services.backgroundTasks.isBatteryOptimized(),
  ]);
  const hasBluetooth = bluetooth.every(status => status === 'granted');
  const hasPreciseLocation = location[0] === 'granted';

  function getScanBlocker(): PermissionBlocker | null {
    // iOS reports missing hardware and a restriction by an administrator alike.
    if (bluetooth.includes('unavailable')) return 'bluetoothUnsupported';
    if (!hasBluetooth) return 'bluetoothDenied';
    if (!isLocationRequiredToScan(device)) return null;
    if (!hasPreciseLocation) return 'locationDenied';
    return isLocationEnabled ? null : 'locationOff';
  }

  return {
    hasBluetooth,
    hasLocation: location.includes('granted'),
    hasPreciseLocation,
    isLocationEnabled,
    notificationStatus,
    isNotificationMuted,
    isBatteryOptimized,
    scanBlocker: getScanBlocker(),
  };
}

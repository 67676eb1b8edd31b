import type { Permission, PermissionStatus } from 'react-native-permissions';

import type { DeviceDetails, Permissions } from '@app/services/types';

import type { Persistence } from './MemoryPersistence';

export type PermissionGroup = 'bluetooth' | 'location';
type UserChoice = 'allow' | 'deny';

const GROUP_BY_PERMISSION: Partial<Record<Permission, PermissionGroup>> = {
  'android.permission.ACCESS_COARSE_LOCATION': 'location',
  'android.permission.ACCESS_FINE_LOCATION': 'location',
  'android.permission.BLUETOOTH_CONNECT': 'bluetooth',
  'android.permission.BLUETOOTH_SCAN': 'bluetooth',
  'ios.permission.BLUETOOTH': 'bluetooth',
  'ios.permission.LOCATION_WHEN_IN_USE': 'location',
};
const BLUETOOTH_PERMISSION_API_LEVEL = 31;

/** As in react-native-permissions, `denied` means that a request would prompt. */
export class FakePermissions implements Permissions {
  private readonly device: DeviceDetails;
  private readonly persistence: Persistence;

  constructor(device: DeviceDetails, persistence: Persistence) {
    this.device = device;
    this.persistence = persistence;
  }

  async check(permissions: Permission[]): Promise<PermissionStatus[]> {
    const statuses = this.getStatuses(permissions);
    if (this.device.os === 'ios') return statuses;
    // Android reports `blocked` only in the result of a request.
    return statuses.map(status => (status === 'blocked' ? 'denied' : status));
  }

  async request(permissions: Permission[]): Promise<PermissionStatus[]> {
    const groups = permissions.map(permission => this.findGroup(permission));
    for (const group of new Set(groups)) {
      if (group && this.getStatus(group) === 'denied') this.promptUser(group);
    }
    return this.getStatuses(permissions);
  }

  /** Sets the answer to future prompts. The default is `allow`. */
  setUserChoice(group: PermissionGroup, choice: UserChoice): void {
    this.persistence.setItem(`permissionChoice:${group}`, choice);
  }

  /** Simulates a change in the system settings. */
  setGranted(group: PermissionGroup, isGranted: boolean): void {
    const revokedStatus = this.device.os === 'ios' ? 'blocked' : 'denied';
    this.storeStatus(group, isGranted ? 'granted' : revokedStatus);
  }

  isGranted(group: PermissionGroup): boolean {
    return this.getStatus(group) === 'granted';
  }

  /** iOS blocks further prompts after one refusal, Android after two. */
  private promptUser(group: PermissionGroup): void {
    if (this.persistence.getItem(`permissionChoice:${group}`) !== 'deny') {
      this.storeStatus(group, 'granted');
      return;
    }
    const isFinalPrompt =
      this.device.os === 'ios' || this.readStoredStatus(group) === 'denied';
    this.storeStatus(group, isFinalPrompt ? 'blocked' : 'denied');
  }

  /** Undefined when `permission` does not exist on this device. */
  private findGroup(permission: Permission): PermissionGroup | undefined {
    const { os, androidApiLevel } = this.device;
    if (!permission.startsWith(os)) return undefined;

    const group = GROUP_BY_PERMISSION[permission];
    const lacksBluetoothPermissions =
      androidApiLevel !== null &&
      androidApiLevel < BLUETOOTH_PERMISSION_API_LEVEL;
    if (group === 'bluetooth' && lacksBluetoothPermissions) return undefined;
    return group;
  }

  private getStatuses(permissions: Permission[]): PermissionStatus[] {
    return permissions.map(permission => {
      const group = this.findGroup(permission);
      return group ? this.getStatus(group) : 'unavailable';
    });
  }

  private getStatus(group: PermissionGroup): PermissionStatus {
    const status = this.readStoredStatus(group);
    return status === 'granted' || status === 'blocked' ? status : 'denied';
  }

  private readStoredStatus(group: PermissionGroup): string | null {
    return this.persistence.getItem(`permission:${group}`);
  }

  private storeStatus(group: PermissionGroup, status: PermissionStatus): void {
    this.persistence.setItem(`permission:${group}`, status);
  }
}

import { createSelector } from '@reduxjs/toolkit';

import type { Sighting } from '@haulfinch/tag-client';

import { selectSession } from '@app/features/auth/slice';
import {
  type PermissionBlocker,
  selectPermissionGrants,
} from '@app/features/permissions/slice';
import { selectIsForeground } from '@app/redux/deviceSlice';
import type { RootState } from '@app/redux/types';

import { selectIsScanEnabled, selectSightings } from './slice';

export type ScanBlocker =
  PermissionBlocker | 'bluetoothOff' | 'scanDisabled' | 'scanFailing';

export const selectSightingsByDeviceId = createSelector(
  [selectSightings],
  (sightings): ReadonlyMap<string, Sighting> =>
    new Map(sightings.map(sighting => [sighting.deviceId, sighting])),
);

export function selectSighting(state: RootState, deviceId: string) {
  return selectSightingsByDeviceId(state).get(deviceId);
}

/** False until the permission is granted: using Bluetooth raises the iOS prompt. */
export function selectCanUseBluetooth(state: RootState): boolean {
  return (
    selectSession(state) !== null &&
    selectPermissionGrants(state)?.hasBluetooth === true
  );
}

/** The first thing that the user has to resolve before the phone can scan. */
export function selectScanBlocker(state: RootState): ScanBlocker | null {
  const permissionBlocker = selectPermissionGrants(state)?.scanBlocker;
  const { bluetoothState } = state.scanning;
  if (bluetoothState === 'unsupported') return 'bluetoothUnsupported';
  if (permissionBlocker) return permissionBlocker;
  if (bluetoothState === 'unauthorized') return 'bluetoothDenied';
  if (bluetoothState === 'poweredOff') return 'bluetoothOff';
  if (!selectIsScanEnabled(state)) return 'scanDisabled';
  return state.scanning.isScanFailing ? 'scanFailing' : null;
}

/** True for a failing scan too, so that it keeps being retried. */
export function selectIsScanning(state: RootState): boolean {
  const blocker = selectScanBlocker(state);
  return (
    selectCanUseBluetooth(state) &&
    selectIsForeground(state) &&
    (blocker === null || blocker === 'scanFailing')
  );
}

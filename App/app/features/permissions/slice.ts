import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NotificationStatus } from '@app/services/types';

/** What keeps this phone from scanning, as far as permissions tell. */
export type PermissionBlocker =
  'bluetoothUnsupported' | 'bluetoothDenied' | 'locationDenied' | 'locationOff';

export interface PermissionGrants {
  hasBluetooth: boolean;
  hasLocation: boolean;
  hasPreciseLocation: boolean;
  /** The phone's own location switch. */
  isLocationEnabled: boolean;
  notificationStatus: NotificationStatus;
  isNotificationMuted: boolean;
  isBatteryOptimized: boolean;
  scanBlocker: PermissionBlocker | null;
}

interface PermissionsState {
  /** Null until the first check has finished. */
  grants: PermissionGrants | null;
  /** The gate shows at most once per launch. */
  isGatePassed: boolean;
  hasRequestedBefore: boolean;
}

const initialState: PermissionsState = {
  grants: null,
  isGatePassed: false,
  hasRequestedBefore: false,
};

export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    permissionsChecked(state, { payload }: PayloadAction<PermissionGrants>) {
      state.grants = payload;
      if (payload.hasBluetooth && payload.hasLocation)
        state.isGatePassed = true;
    },
    gatePassed(state) {
      state.isGatePassed = true;
      state.hasRequestedBefore = true;
    },
  },
  selectors: {
    selectPermissionGrants: state => state.grants,
    selectIsGatePassed: state => state.isGatePassed,
    selectHasRequestedBefore: state => state.hasRequestedBefore,
    selectNotificationStatus: state => state.grants?.notificationStatus,
  },
});

export const { permissionsChecked, gatePassed } = permissionsSlice.actions;
export const {
  selectPermissionGrants,
  selectIsGatePassed,
  selectHasRequestedBefore,
  selectNotificationStatus,
} = permissionsSlice.selectors;

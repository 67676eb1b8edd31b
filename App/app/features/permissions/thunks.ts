import { createAction } from '@reduxjs/toolkit';

import type { AppThunk } from '@app/redux/types';

import {
  getBluetoothPermissions,
  getLocationPermissions,
} from './platformPermissions';
import { permissionsChecked } from './slice';

export const notificationPermissionRequested = createAction(
  'permissions/notificationPermissionRequested',
);

export function checkPermissions(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { device, permissions } }) => {
    const bluetooth = await permissions.check(getBluetoothPermissions(device));
    const location = await permissions.check(getLocationPermissions(device));
    dispatch(
      permissionsChecked({
        hasBluetooth: bluetooth.every(status => status === 'granted'),
        hasLocation: location.includes('granted'),
        hasPreciseLocation: location[0] === 'granted',
      }),
    );
  };
}

export function requestPermissions(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const { device, permissions, notifications } = services;
    await permissions.request(getBluetoothPermissions(device));
    await permissions.request(getLocationPermissions(device));
    if (!(await notifications.canDisplay())) {
      await notifications.requestPermission();
      dispatch(notificationPermissionRequested());
    }
    await dispatch(checkPermissions());
  };
}

import type { AppThunk } from '@app/redux/types';

import {
  getBluetoothPermissions,
  getLocationPermissions,
} from './platformPermissions';
import { readGrants } from './readGrants';
import {
  gatePassed,
  permissionsChecked,
  selectNotificationStatus,
} from './slice';

export function checkPermissions(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, logger }) => {
    try {
      dispatch(permissionsChecked(await readGrants(services)));
    } catch (error) {
      logger.error(`Checking permissions failed: ${String(error)}`);
    }
  };
}

/** Raises the system's prompts, and leaves the gate whatever the answers are. */
export function requestPermissions(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, logger }) => {
    const { device, permissions, notifications } = services;
    try {
      // The results are not used: with Bluetooth off, iOS answers a request
      // with "unavailable" even when the user has allowed it.
      await permissions.request(getBluetoothPermissions(device));
      await permissions.request(getLocationPermissions(device));
      await notifications.requestPermission();
      await dispatch(checkPermissions());
    } catch (error) {
      logger.error(`Requesting permissions failed: ${String(error)}`);
    }
    dispatch(gatePassed());
  };
}

/** Prompts, or opens the system settings where the system no longer prompts. */
export function enableNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    await services.notifications.requestPermission();
    await dispatch(checkPermissions());
    if (selectNotificationStatus(getState()) === 'permissionDenied') {
      await services.systemSettings.openPage('notifications');
    }
  };
}

import { selectIsManager, selectSession } from '@app/features/auth/slice';
import { selectNotificationStatus } from '@app/features/permissions/slice';
import type { RootState } from '@app/redux/types';

export function selectHasNotificationsEnabled(state: RootState): boolean {
  return selectSession(state)?.user.hasNotificationsEnabled === true;
}

/** Without the system's permission, no delivery could be confirmed. */
export function selectShouldReceiveAlerts(state: RootState): boolean {
  return (
    selectIsManager(state) &&
    selectHasNotificationsEnabled(state) &&
    selectNotificationStatus(state) === 'enabled'
  );
}

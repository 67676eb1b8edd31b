import { sessionStarted } from '@app/features/auth/slice';
import { foregroundChanged } from '@app/redux/deviceSlice';
import type { AppStartListening } from '@app/redux/types';

import { checkPermissions, requestPermissions } from './thunks';

export function addPermissionListeners(
  startListening: AppStartListening,
): void {
  startListening({
    actionCreator: sessionStarted,
    effect: (_action, { dispatch }) => dispatch(requestPermissions()),
  });

  // The user can change a permission in the system settings at any time.
  startListening({
    actionCreator: foregroundChanged,
    effect: (_action, { dispatch }) => dispatch(checkPermissions()),
  });
}

import { SECOND_MS } from '@haulfinch/data';

import { addStateEffect } from '@app/redux/addStateEffect';
import { selectIsForeground } from '@app/redux/deviceSlice';
import type { AppStartListening } from '@app/redux/types';

import { checkPermissions } from './thunks';

/** The quick settings switch location on or off without leaving the app. */
const CHECK_INTERVAL_MS = 10 * SECOND_MS;

export function addPermissionListeners(
  startListening: AppStartListening,
): void {
  addStateEffect(startListening, selectIsForeground, ({ dispatch }) => {
    const startCheck = () => void dispatch(checkPermissions());
    startCheck();
    const timer = setInterval(startCheck, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  });
}

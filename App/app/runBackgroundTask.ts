import { SECOND_MS } from '@haulfinch/data';

import { selectShouldReceiveAlerts } from '@app/features/alerts/selectors';
import { selectIsPushConnected } from '@app/features/alerts/slice';
import { checkPermissions } from '@app/features/permissions/thunks';
import { backgroundTaskStarted } from '@app/redux/deviceSlice';
import type { AppStore } from '@app/redux/store';
import type { RootState } from '@app/redux/types';

/** iOS ends a background refresh after 30 s. */
const MAX_DURATION_MS = 25 * SECOND_MS;

/** The system's periodic wake-up. Listeners do the work; this waits for it. */
export async function runBackgroundTask(store: AppStore): Promise<void> {
  await store.dispatch(checkPermissions());
  store.dispatch(backgroundTaskStarted());
  await waitUntilIdle(store);
}

function selectIsIdle(state: RootState): boolean {
  return !selectShouldReceiveAlerts(state) || selectIsPushConnected(state);
}

function waitUntilIdle(store: AppStore): Promise<void> {
  if (selectIsIdle(store.getState())) return Promise.resolve();
  return new Promise(resolve => {
    const timer = setTimeout(stopWaiting, MAX_DURATION_MS);
    const unsubscribe = store.subscribe(() => {
      if (selectIsIdle(store.getState())) stopWaiting();
    });
    function stopWaiting() {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}

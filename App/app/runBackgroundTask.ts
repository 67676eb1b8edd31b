import { SECOND_MS } from '@haulfinch/data';

import { selectShouldReceiveAlerts } from '@app/features/alerts/selectors';
import { selectIsPushConnected } from '@app/features/alerts/slice';
import { currentUserApi } from '@app/features/auth/currentUserEndpoints';
import { checkPermissions } from '@app/features/permissions/thunks';
import { selectIsQueueIdle } from '@app/features/uploads/selectors';
import { backgroundTaskStarted } from '@app/redux/deviceSlice';
import type { AppStore } from '@app/redux/store';
import type { RootState } from '@app/redux/types';

/** iOS ends a background refresh after 30 s. */
const MAX_DURATION_MS = 25 * SECOND_MS;

/** The system's periodic wake-up. Listeners do the work; this waits for it. */
export async function runBackgroundTask(store: AppStore): Promise<void> {
  const deadlineMs = Date.now() + MAX_DURATION_MS;
  await store.dispatch(checkPermissions());
  store.dispatch(backgroundTaskStarted());
  // The role or the notification toggle can have changed on another phone.
  await store.dispatch(
    currentUserApi.endpoints.getCurrentUser.initiate(undefined, {
      forceRefetch: true,
      subscribe: false,
    }),
  );
  await waitUntilIdle(store, deadlineMs - Date.now());
}

function selectIsIdle(state: RootState): boolean {
  const hasReceivedAlerts =
    !selectShouldReceiveAlerts(state) || selectIsPushConnected(state);
  return hasReceivedAlerts && selectIsQueueIdle(state, Date.now());
}

function waitUntilIdle(store: AppStore, timeoutMs: number): Promise<void> {
  if (selectIsIdle(store.getState())) return Promise.resolve();
  return new Promise(resolve => {
    const timer = setTimeout(stopWaiting, timeoutMs);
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

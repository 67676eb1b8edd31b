import { setupListeners } from '@reduxjs/toolkit/query';
import { type Persistor, persistStore } from 'redux-persist';

import { createTagClient } from '@haulfinch/tag-client';

import { baseApi } from '@app/api/baseApi';
import { createApiClient } from '@app/api/createApiClient';
import { handleNotificationPress } from '@app/features/alerts/handleNotificationPress';
import type { PushService } from '@app/features/alerts/PushService';
import { WebSocketPushService } from '@app/features/alerts/WebSocketPushService';
import { restoreSession } from '@app/features/auth/session';
import { selectSession } from '@app/features/auth/slice';
import { checkPermissions } from '@app/features/permissions/thunks';
import { restoreQueue } from '@app/features/uploads/restoreQueue';
import { createLogger, type Logger } from '@app/logger/createLogger';
import { connectionChanged, foregroundChanged } from '@app/redux/deviceSlice';
import { type AppStore, createAppStore } from '@app/redux/store';
import { runBackgroundTask } from '@app/runBackgroundTask';
import type { AppServices } from '@app/services/types';

export interface AppRuntime {
  store: AppStore;
  services: AppServices;
  logger: Logger;
  /** Resolves once stored state, the upload queue and the session are loaded. */
  ready: Promise<void>;
  /** Writes the persisted slices now, instead of on their timers. */
  flushState(): Promise<unknown>;
  /** Releases timers, the scan and the socket, as the end of the process would. */
  stop(): void;
}

/** Builds and starts everything that runs without a screen. Call it once. */
export function createAppRuntime(
  services: AppServices,
  pushService?: PushService,
): AppRuntime {
  const { base64, createBleCentral, device, network } = services;
  const logger = createLogger(services.crashReports);
  const { store, stopListeners } = createAppStore({
    services,
    logger,
    apiClient: createApiClient(network.httpAdapter),
    tagClient: createTagClient({
      createBleCentral,
      base64,
      os: device.os,
      logger,
    }),
    runningOperations: new Map(),
    pushService:
      pushService ??
      new WebSocketPushService({
        network,
        logger,
        getSession,
        onSessionRefused: refetchCurrentUser,
      }),
  });

  function getSession(): ReturnType<typeof selectSession> {
    return selectSession(store.getState());
  }

  /** A 401 to this request ends the session. */
  function refetchCurrentUser(): void {
    store.dispatch(baseApi.util.invalidateTags(['CurrentUser']));
  }

  const stopDeviceEvents = forwardDeviceEvents(store, services);
  const persistor = persistStore(store);
  // Timers stop in the background, where the system can end the process.
  const stopFlushing = services.lifecycle.onForegroundChange(
    () => void persistor.flush(),
  );
  const stopPressEvents = services.notifications.onPress(payload =>
    store.dispatch(handleNotificationPress(payload)),
  );
  const ready = loadStoredState(store, persistor);
  services.backgroundTasks.setPeriodicTask(async () => {
    await ready;
    await runBackgroundTask(store);
    await persistor.flush();
  });

  return {
    store,
    services,
    logger,
    ready,
    flushState: persistor.flush,
    stop() {
      stopPressEvents();
      stopFlushing();
      stopDeviceEvents();
      stopListeners();
      store.dispatch(baseApi.util.resetApiState());
    },
  };
}

async function loadStoredState(
  store: AppStore,
  persistor: Persistor,
): Promise<void> {
  await new Promise<void>(resolve =>
    persistor.subscribe(() => {
      if (persistor.getState().bootstrapped) resolve();
    }),
  );
  await Promise.all([
    store.dispatch(restoreQueue()),
    store.dispatch(checkPermissions()),
  ]);
  await store.dispatch(restoreSession());
}

function forwardDeviceEvents(
  store: AppStore,
  { lifecycle, network }: AppServices,
): () => void {
  store.dispatch(foregroundChanged(lifecycle.isForeground()));
  return setupListeners(store.dispatch, (dispatch, queryActions) => {
    const { onFocus, onFocusLost, onOnline, onOffline } = queryActions;
    const unsubscribeLifecycle = lifecycle.onForegroundChange(isForeground => {
      dispatch(foregroundChanged(isForeground));
      dispatch(isForeground ? onFocus() : onFocusLost());
    });
    const unsubscribeNetwork = network.onConnectionChange(isConnected => {
      dispatch(connectionChanged(isConnected));
      dispatch(isConnected ? onOnline() : onOffline());
    });
    return () => {
      unsubscribeLifecycle();
      unsubscribeNetwork();
    };
  });
}

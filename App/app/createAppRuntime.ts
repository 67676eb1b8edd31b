import { setupListeners } from '@reduxjs/toolkit/query';
import { persistStore } from 'redux-persist';

import { createTagClient } from '@haulfinch/tag-client';

import { baseApi } from '@app/api/baseApi';
import { createApiClient } from '@app/api/createApiClient';
import type { PushService } from '@app/features/alerts/PushService';
import { WebSocketPushService } from '@app/features/alerts/WebSocketPushService';
import { restoreSession } from '@app/features/auth/session';
import { selectSession } from '@app/features/auth/slice';
import { restoreQueue } from '@app/features/uploads/restoreQueue';
import { createLogger, type Logger } from '@app/logger/createLogger';
import { connectionChanged, foregroundChanged } from '@app/redux/deviceSlice';
import { type AppStore, createAppStore } from '@app/redux/store';
import type { AppServices } from '@app/services/types';

export interface AppRuntime {
  store: AppStore;
  services: AppServices;
  logger: Logger;
  /** Resolves once stored state, the upload queue and the session are loaded. */
  ready: Promise<void>;
  /** Releases timers, the scan and the socket, as the end of the process would. */
  stop(): void;
}

/** Builds and starts everything that runs without a screen. Call it once. */
export function createAppRuntime(
  services: AppServices,
  pushService?: PushService,
): AppRuntime {
  const { base64, createBleCentral, device, network } = services;
  const logger = createLogger();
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
    operationControllers: new Map(),
    pushService:
      pushService ?? new WebSocketPushService({ network, logger, getSession }),
  });

  function getSession(): ReturnType<typeof selectSession> {
    return selectSession(store.getState());
  }

  const stopDeviceEvents = forwardDeviceEvents(store, services);
  return {
    store,
    services,
    logger,
    ready: loadStoredState(store),
    stop() {
      stopDeviceEvents();
      stopListeners();
      store.dispatch(baseApi.util.resetApiState());
    },
  };
}

async function loadStoredState(store: AppStore): Promise<void> {
  await new Promise<void>(resolve => persistStore(store, null, resolve));
  await store.dispatch(restoreQueue());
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

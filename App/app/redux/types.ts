import type {
  StateFromReducersMapObject,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { TagClient } from '@haulfinch/tag-client';

import type { ApiClient } from '@app/api/createApiClient';
import type { PushService } from '@app/features/alerts/PushService';
import type { RunningOperation } from '@app/features/tag-operations/types';
import type { Logger } from '@app/logger/createLogger';
import type { AppServices } from '@app/services/types';

import type { createSliceReducers } from './store';

/** Leaves out RTK Query's cache, whose type depends on `AppThunk`. */
export type RootState = StateFromReducersMapObject<
  ReturnType<typeof createSliceReducers>
>;

/** The extra argument of thunks and listeners. */
export interface AppDependencies {
  services: AppServices;
  apiClient: ApiClient;
  tagClient: TagClient;
  /** The running or waiting Bluetooth operation of each tag, by `deviceId`. */
  runningOperations: Map<string, RunningOperation>;
  pushService: PushService;
  logger: Logger;
}

export type AppDispatch = ThunkDispatch<
  RootState,
  AppDependencies,
  UnknownAction
>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  AppDependencies,
  UnknownAction
>;

export type AppStartListening = TypedStartListening<
  RootState,
  AppDispatch,
  AppDependencies
>;

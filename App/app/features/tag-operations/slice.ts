import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { OperationProgress } from '@haulfinch/tag-client';

import type { OperationFailure, OperationRequest } from './types';

interface TagOperationsState {
  /** The running or waiting Bluetooth operation of each tag. */
  progressByDeviceId: Record<string, OperationProgress>;
  /** Tags whose last configuration write has not been read back and saved. */
  unconfirmedDeviceIds: string[];
}

const initialState: TagOperationsState = {
  progressByDeviceId: {},
  unconfirmedDeviceIds: [],
};

export const tagOperationsSlice = createSlice({
  name: 'tagOperations',
  initialState,
  reducers: {
    operationProgressed(
      state,
      {
        payload,
      }: PayloadAction<{ deviceId: string; progress: OperationProgress }>,
    ) {
      state.progressByDeviceId[payload.deviceId] = payload.progress;
    },
    operationEnded(
      state,
      {
        payload,
      }: PayloadAction<OperationRequest & { failure?: OperationFailure }>,
    ) {
      delete state.progressByDeviceId[payload.deviceId];
    },
    configurationWriteStarted(state, { payload }: PayloadAction<string>) {
      state.unconfirmedDeviceIds.push(payload);
    },
    configurationConfirmed(state, { payload }: PayloadAction<string>) {
      state.unconfirmedDeviceIds = state.unconfirmedDeviceIds.filter(
        deviceId => deviceId !== payload,
      );
    },
  },
  selectors: {
    selectIsAnyOperationRunning: state =>
      Object.keys(state.progressByDeviceId).length > 0,
    selectIsConfigurationUnconfirmed: (state, deviceId: string) =>
      state.unconfirmedDeviceIds.includes(deviceId),
    selectOperationProgress: (state, deviceId: string) =>
      state.progressByDeviceId[deviceId],
  },
});

export const {
  operationProgressed,
  operationEnded,
  configurationWriteStarted,
  configurationConfirmed,
} = tagOperationsSlice.actions;
export const {
  selectIsAnyOperationRunning,
  selectIsConfigurationUnconfirmed,
  selectOperationProgress,
} = tagOperationsSlice.selectors;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { OperationProgress } from '@haulfinch/tag-client';

import type { OperationFailure, OperationRequest } from './types';

interface TagOperationsState {
  /** The running or waiting Bluetooth operation of each tag. */
  progressByDeviceId: Record<string, OperationProgress>;
  /** Configuration writes that no complete read-out has followed yet. */
  writesByDeviceId: Record<string, 'unconfirmed' | 'confirmed'>;
}

const initialState: TagOperationsState = {
  progressByDeviceId: {},
  writesByDeviceId: {},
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
      state.writesByDeviceId[payload] = 'unconfirmed';
    },
    configurationConfirmed(state, { payload }: PayloadAction<string>) {
      if (payload in state.writesByDeviceId) {
        state.writesByDeviceId[payload] = 'confirmed';
      }
    },
    writeRecordCleared(state, { payload }: PayloadAction<string>) {
      delete state.writesByDeviceId[payload];
    },
  },
  selectors: {
    selectIsAnyOperationRunning: state =>
      Object.keys(state.progressByDeviceId).length > 0,
    selectIsConfigurationUnconfirmed: (state, deviceId: string) =>
      state.writesByDeviceId[deviceId] === 'unconfirmed',
    selectIsWrittenSinceReadOut: (state, deviceId: string) =>
      deviceId in state.writesByDeviceId,
    selectOperationProgress: (state, deviceId: string) =>
      state.progressByDeviceId[deviceId],
  },
});

export const {
  operationProgressed,
  operationEnded,
  configurationWriteStarted,
  configurationConfirmed,
  writeRecordCleared,
} = tagOperationsSlice.actions;
export const {
  selectIsAnyOperationRunning,
  selectIsConfigurationUnconfirmed,
  selectOperationProgress,
  selectIsWrittenSinceReadOut,
} = tagOperationsSlice.selectors;

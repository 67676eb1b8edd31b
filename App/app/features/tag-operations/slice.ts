import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { OperationProgress } from '@haulfinch/tag-client';

interface TagOperationsState {
  /** The running or waiting Bluetooth operation of each tag. */
  progressByDeviceId: Record<string, OperationProgress>;
}

const initialState: TagOperationsState = { progressByDeviceId: {} };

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
    operationEnded(state, { payload }: PayloadAction<{ deviceId: string }>) {
      delete state.progressByDeviceId[payload.deviceId];
    },
  },
  selectors: {
    selectOperationProgress: (state, deviceId: string) =>
      state.progressByDeviceId[deviceId],
  },
});

export const { operationProgressed, operationEnded } =
  tagOperationsSlice.actions;
export const { selectOperationProgress } = tagOperationsSlice.selectors;

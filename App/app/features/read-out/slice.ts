import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from '@app/features/auth/slice';
import type { OperationFailure } from '@app/features/tag-operations/runTagOperation';

export interface ReadOutTotals {
  newEventCount: number;
  violationCount: number;
  /** The tag held another configuration than the stored one. */
  hasConfigurationChanged: boolean;
}

export interface ReadOutResult extends ReadOutTotals {
  deviceId: string;
  /** Null when the read-out was complete. */
  failure: OperationFailure | null;
}

interface ReadOutState {
  resultsByDeviceId: Record<string, ReadOutResult>;
}

const initialState: ReadOutState = { resultsByDeviceId: {} };

export const readOutSlice = createSlice({
  name: 'readOut',
  initialState,
  reducers: {
    readOutEnded(state, { payload }: PayloadAction<ReadOutResult>) {
      state.resultsByDeviceId[payload.deviceId] = payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: {
    selectReadOutResult: (state, deviceId: string) =>
      state.resultsByDeviceId[deviceId],
  },
});

export const { readOutEnded } = readOutSlice.actions;
export const { selectReadOutResult } = readOutSlice.selectors;

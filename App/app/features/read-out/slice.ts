import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Tag, Timestamp } from '@haulfinch/data';

import { sessionEnded } from '@app/features/auth/slice';
import { configurationWriteStarted } from '@app/features/tag-operations/slice';
import type { OperationFailure } from '@app/features/tag-operations/types';

export interface ReadOutTotals {
  newEventCount: number;
  violationCount: number;
  /** The tag held another configuration than the stored one. */
  hasConfigurationChanged: boolean;
  /** The tag held no valid configuration. */
  wasUnconfigured: boolean;
  hasCounterReset: boolean;
  hasInvalidClock: boolean;
  isComplete: boolean;
}

export interface ReadOutResult extends ReadOutTotals {
  deviceId: string;
  failure: OperationFailure | null;
  isAutomatic: boolean;
  /** What the tag advertised when the read-out began. */
  wasViolationAdvertised: boolean;
  /** The tag's `configuredAt` when the read-out ended. */
  configuredAt: Timestamp;
  endedAtMs: number;
}

interface ReadOutState {
  resultsByDeviceId: Record<string, ReadOutResult>;
  /** One entry per open Tag Detail. These tags get no automatic read-out. */
  openDeviceIds: string[];
}

const initialState: ReadOutState = { resultsByDeviceId: {}, openDeviceIds: [] };

export const readOutSlice = createSlice({
  name: 'readOut',
  initialState,
  reducers: {
    readOutEnded(state, { payload }: PayloadAction<ReadOutResult>) {
      state.resultsByDeviceId[payload.deviceId] = payload;
    },
    tagOpened(state, { payload: deviceId }: PayloadAction<string>) {
      state.openDeviceIds.push(deviceId);
    },
    tagClosed(state, { payload: deviceId }: PayloadAction<string>) {
      state.openDeviceIds.splice(state.openDeviceIds.indexOf(deviceId), 1);
    },
  },
  extraReducers: builder => {
    builder.addCase(configurationWriteStarted, (state, { payload }) => {
      delete state.resultsByDeviceId[payload];
    });
    builder.addCase(sessionEnded, state => {
      state.resultsByDeviceId = {};
    });
  },
  selectors: {
    /** This phone's last read-out since the tag was last configured. */
    selectReadOutResult(state, tag: Tag) {
      const result = state.resultsByDeviceId[tag.deviceId];
      return result?.configuredAt === tag.configuredAt ? result : undefined;
    },
    selectIsTagOpen: (state, deviceId: string) =>
      state.openDeviceIds.includes(deviceId),
  },
});

export const { readOutEnded, tagOpened, tagClosed } = readOutSlice.actions;
export const { selectReadOutResult, selectIsTagOpen } = readOutSlice.selectors;

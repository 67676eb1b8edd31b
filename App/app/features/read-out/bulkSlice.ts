import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Tag } from '@haulfinch/data';

import { sessionEnded } from '@app/features/auth/slice';

import type { ReadOutResult } from './slice';

export interface BulkItem {
  tag: Tag;
  /** Null until the tag's turn has ended. */
  result: ReadOutResult | null;
}

interface BulkReadOutState {
  items: BulkItem[];
  status: 'idle' | 'running' | 'stopping';
}

const initialState: BulkReadOutState = { items: [], status: 'idle' };

export const bulkReadOutSlice = createSlice({
  name: 'bulkReadOut',
  initialState,
  reducers: {
    bulkReadOutStarted(state, { payload }: PayloadAction<BulkItem[]>) {
      state.items = payload;
      state.status = 'running';
    },
    bulkItemEnded(state, { payload }: PayloadAction<ReadOutResult>) {
      const item = state.items.find(
        ({ tag }) => tag.deviceId === payload.deviceId,
      );
      if (item) item.result = payload;
    },
    bulkStopRequested(state) {
      state.status = 'stopping';
    },
    bulkReadOutEnded(state) {
      state.status = 'idle';
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: {
    selectBulkItems: state => state.items,
    selectIsBulkReadOutRunning: state => state.status !== 'idle',
  },
});

export const {
  bulkReadOutStarted,
  bulkItemEnded,
  bulkStopRequested,
  bulkReadOutEnded,
} = bulkReadOutSlice.actions;
export const { selectBulkItems, selectIsBulkReadOutRunning } =
  bulkReadOutSlice.selectors;

export function isBulkItemRead({ result }: BulkItem): boolean {
  return result?.failure === null;
}

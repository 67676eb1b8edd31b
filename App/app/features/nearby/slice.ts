import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from '@app/features/auth/slice';
import {
  EMPTY_TAG_FILTER,
  type TagFilter,
} from '@app/features/tags/list/tagFilter';

interface NearbyState {
  /** Stored rather than derived, so that no row moves between scan cycles. */
  orderedDeviceIds: string[];
  filter: TagFilter;
}

const initialState: NearbyState = {
  orderedDeviceIds: [],
  filter: EMPTY_TAG_FILTER,
};

export const nearbySlice = createSlice({
  name: 'nearby',
  initialState,
  reducers: {
    rowsOrdered(state, { payload }: PayloadAction<string[]>) {
      state.orderedDeviceIds = payload;
    },
    nearbyFilterChanged(state, { payload }: PayloadAction<Partial<TagFilter>>) {
      Object.assign(state.filter, payload);
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: {
    selectOrderedDeviceIds: state => state.orderedDeviceIds,
    selectNearbyFilter: state => state.filter,
  },
});

export const { rowsOrdered, nearbyFilterChanged } = nearbySlice.actions;
export const { selectOrderedDeviceIds, selectNearbyFilter } =
  nearbySlice.selectors;

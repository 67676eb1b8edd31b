import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Sighting } from '@haulfinch/tag-client';

interface ScanningState {
  /** As of the last scan cycle, followed by the tags discovered since. */
  sightings: Sighting[];
}

const initialState: ScanningState = { sightings: [] };

export const scanningSlice = createSlice({
  name: 'scanning',
  initialState,
  reducers: {
    sightingsUpdated(state, { payload }: PayloadAction<Sighting[]>) {
      state.sightings = payload;
    },
  },
  selectors: {
    selectSightings: state => state.sightings,
    selectSighting: (state, deviceId: string) =>
      state.sightings.find(sighting => sighting.deviceId === deviceId),
  },
});

export const { sightingsUpdated } = scanningSlice.actions;
export const { selectSightings, selectSighting } = scanningSlice.selectors;

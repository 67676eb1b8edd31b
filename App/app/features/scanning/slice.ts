import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { BluetoothState, Sighting } from '@haulfinch/tag-client';

import { isSightingStale } from './isSightingStale';

interface ScanningState {
  bluetoothState: BluetoothState;
  /** As of the last scan cycle, followed by the tags discovered since. */
  sightings: Sighting[];
  cycleAtMs: number;
  /** The scan has only just started, so an empty list means nothing yet. */
  isSearching: boolean;
  isScanFailing: boolean;
  isScanEnabled: boolean;
  keepsScreenOn: boolean;
  isBatteryNoticeDismissed: boolean;
}

const initialState: ScanningState = {
  bluetoothState: 'unknown',
  sightings: [],
  cycleAtMs: 0,
  isSearching: true,
  isScanFailing: false,
  isScanEnabled: true,
  keepsScreenOn: false,
  isBatteryNoticeDismissed: false,
};

/** A tag in range takes its new flags at once; signal and battery wait for the cycle. */
function mergeSightings(listed: Sighting[], discovered: Sighting[]) {
  const sightings = new Map(
    listed.map(sighting => [sighting.deviceId, sighting]),
  );
  for (const sighting of discovered) {
    const previous = sightings.get(sighting.deviceId);
    const { rssiDbm, batteryPct } =
      previous && !isSightingStale(previous, sighting.seenAtMs)
        ? previous
        : sighting;
    sightings.set(sighting.deviceId, { ...sighting, rssiDbm, batteryPct });
  }
  return [...sightings.values()];
}

export const scanningSlice = createSlice({
  name: 'scanning',
  initialState,
  reducers: {
    bluetoothStateChanged(state, { payload }: PayloadAction<BluetoothState>) {
      state.bluetoothState = payload;
    },
    searchingChanged(state, { payload }: PayloadAction<boolean>) {
      state.isSearching = payload;
    },
    scanCycleCompleted(
      state,
      {
        payload,
      }: PayloadAction<{
        sightings: Sighting[];
        nowMs: number;
        isScanFailing: boolean;
      }>,
    ) {
      state.sightings = payload.sightings;
      state.cycleAtMs = payload.nowMs;
      state.isScanFailing = payload.isScanFailing;
    },
    tagsDiscovered(state, { payload }: PayloadAction<Sighting[]>) {
      // `original` avoids creating a draft for every listed tag.
      state.sightings = mergeSightings(original(state.sightings), payload);
    },
    scanEnabledChanged(state, { payload }: PayloadAction<boolean>) {
      state.isScanEnabled = payload;
    },
    keepsScreenOnChanged(state, { payload }: PayloadAction<boolean>) {
      state.keepsScreenOn = payload;
    },
    batteryNoticeDismissed(state) {
      state.isBatteryNoticeDismissed = true;
    },
  },
  selectors: {
    selectSightings: state => state.sightings,
    selectCycleAtMs: state => state.cycleAtMs,
    selectIsSearching: state => state.isSearching,
    selectIsScanEnabled: state => state.isScanEnabled,
    selectKeepsScreenOn: state => state.keepsScreenOn,
    selectIsBatteryNoticeDismissed: state => state.isBatteryNoticeDismissed,
  },
});

export const {
  bluetoothStateChanged,
  searchingChanged,
  scanCycleCompleted,
  tagsDiscovered,
  scanEnabledChanged,
  keepsScreenOnChanged,
  batteryNoticeDismissed,
} = scanningSlice.actions;
export const {
  selectSightings,
  selectCycleAtMs,
  selectIsSearching,
  selectIsScanEnabled,
  selectKeepsScreenOn,
  selectIsBatteryNoticeDismissed,
} = scanningSlice.selectors;

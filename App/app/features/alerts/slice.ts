import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const MAX_DISPLAYED_DELIVERY_COUNT = 2000;

interface AlertsState {
  pushToken: string | null;
  isPushConnected: boolean;
  /** The most recent ones. The server resends a delivery whose receipt is lost. */
  displayedDeliveryIds: string[];
  lastSoundAtMs: number;
}

const initialState: AlertsState = {
  pushToken: null,
  isPushConnected: false,
  displayedDeliveryIds: [],
  lastSoundAtMs: 0,
};

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    pushTokenCreated(state, { payload }: PayloadAction<string>) {
      state.pushToken = payload;
    },
    pushConnectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.isPushConnected = payload;
    },
    deliveriesDisplayed(state, { payload }: PayloadAction<string[]>) {
      state.displayedDeliveryIds = [
        ...state.displayedDeliveryIds,
        ...payload,
      ].slice(-MAX_DISPLAYED_DELIVERY_COUNT);
    },
    soundPlayed(state, { payload }: PayloadAction<{ playedAtMs: number }>) {
      state.lastSoundAtMs = payload.playedAtMs;
    },
  },
  selectors: { selectIsPushConnected: state => state.isPushConnected },
});

export const {
  pushTokenCreated,
  pushConnectionChanged,
  deliveriesDisplayed,
  soundPlayed,
} = alertsSlice.actions;
export const { selectIsPushConnected } = alertsSlice.selectors;

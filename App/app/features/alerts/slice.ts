import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { EventTarget } from '@app/features/events/eventTarget';

const MAX_DISPLAYED_DELIVERY_COUNT = 2000;

interface AlertsState {
  pushToken: string | null;
  isPushConnected: boolean;
  /** The most recent ones. The server resends a delivery whose receipt is lost. */
  displayedDeliveryIds: string[];
  lastSoundAtMs: number;
  lastTestReceivedAtMs: number;
  /** The event of a tapped notification, until the navigator has opened it. */
  pressedTarget: EventTarget | null;
}

const initialState: AlertsState = {
  pushToken: null,
  isPushConnected: false,
  displayedDeliveryIds: [],
  lastSoundAtMs: 0,
  lastTestReceivedAtMs: 0,
  pressedTarget: null,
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
    soundPlayed(state, { payload: nowMs }: PayloadAction<number>) {
      state.lastSoundAtMs = nowMs;
    },
    testReceived(state, { payload: nowMs }: PayloadAction<number>) {
      state.lastTestReceivedAtMs = nowMs;
    },
    pressedTargetChanged(
      state,
      { payload }: PayloadAction<EventTarget | null>,
    ) {
      state.pressedTarget = payload;
    },
  },
  selectors: {
    selectPushToken: state => state.pushToken,
    selectIsPushConnected: state => state.isPushConnected,
    selectLastTestReceivedAtMs: state => state.lastTestReceivedAtMs,
    selectPressedTarget: state => state.pressedTarget,
  },
});

export const {
  pushTokenCreated,
  pushConnectionChanged,
  deliveriesDisplayed,
  soundPlayed,
  testReceived,
  pressedTargetChanged,
} = alertsSlice.actions;
export const {
  selectPushToken,
  selectIsPushConnected,
  selectLastTestReceivedAtMs,
  selectPressedTarget,
} = alertsSlice.selectors;

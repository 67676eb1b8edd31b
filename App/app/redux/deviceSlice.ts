import {
  createAction,
  createSlice,
  isAnyOf,
  type PayloadAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isForeground: false, isServerReachable: true },
  reducers: {
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      if (!payload) state.isServerReachable = false;
    },
    serverReachabilityObserved(state, { payload }: PayloadAction<boolean>) {
      state.isServerReachable = payload;
    },
  },
  selectors: {
    selectIsForeground: state => state.isForeground,
    selectIsServerReachable: state => state.isServerReachable,
  },
});

export const {
  foregroundChanged,
  connectionChanged,
  serverReachabilityObserved,
} = deviceSlice.actions;
export const { selectIsForeground, selectIsServerReachable } =
  deviceSlice.selectors;

export const backgroundTaskStarted = createAction(
  'device/backgroundTaskStarted',
);

/** Whether `action` reports that the network or the app has returned. */
export function isResumeAction(action: UnknownAction): boolean {
  if (backgroundTaskStarted.match(action)) return true;
  return (
    isAnyOf(foregroundChanged, connectionChanged)(action) && action.payload
  );
}

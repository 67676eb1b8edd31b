import {
  createAction,
  createSlice,
  isAnyOf,
  type PayloadAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isForeground: false, isConnected: true },
  reducers: {
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.isConnected = payload;
    },
  },
  selectors: {
    selectIsForeground: state => state.isForeground,
    selectIsConnected: state => state.isConnected,
  },
});

export const { foregroundChanged, connectionChanged } = deviceSlice.actions;
export const { selectIsForeground, selectIsConnected } = deviceSlice.selectors;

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

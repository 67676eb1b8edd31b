import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface PermissionGrants {
  /** Everything that scanning and connecting need on this phone. */
  hasBluetooth: boolean;
  hasLocation: boolean;
  hasPreciseLocation: boolean;
}

interface PermissionsState {
  /** Null until the first check has finished. */
  grants: PermissionGrants | null;
}

const initialState: PermissionsState = { grants: null };

export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    permissionsChecked(state, { payload }: PayloadAction<PermissionGrants>) {
      state.grants = payload;
    },
  },
  selectors: { selectPermissionGrants: state => state.grants },
});

export const { permissionsChecked } = permissionsSlice.actions;
export const { selectPermissionGrants } = permissionsSlice.selectors;

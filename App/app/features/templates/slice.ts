import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ProfileTemplate } from '@haulfinch/data';

import {
  type AccountState,
  resetOnAccountChange,
} from '@app/features/auth/resetOnAccountChange';

interface TemplatesState extends AccountState {
  templates: ProfileTemplate[];
}

const initialState: TemplatesState = { accountId: null, templates: [] };

export const templatesSlice = createSlice({
  name: 'templates',
  initialState,
  reducers: {
    templatesLoaded(state, { payload }: PayloadAction<ProfileTemplate[]>) {
      state.templates = [...payload].sort((left, right) =>
        left.name.localeCompare(right.name),
      );
    },
  },
  extraReducers: builder => resetOnAccountChange(builder, initialState),
  selectors: { selectTemplates: state => state.templates },
});

export const { templatesLoaded } = templatesSlice.actions;
export const { selectTemplates } = templatesSlice.selectors;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ProfileTemplate } from '@haulfinch/data';

import {
  type AccountState,
  resetOnAccountChange,
} from '@app/features/auth/resetOnAccountChange';

interface TemplatesState extends AccountState {
  templates: ProfileTemplate[];
  /** Of the last set-up. Null after one with custom thresholds. */
  lastUsedTemplateId: string | null;
}

const initialState: TemplatesState = {
  accountId: null,
  templates: [],
  lastUsedTemplateId: null,
};

function sortByName(templates: ProfileTemplate[]): ProfileTemplate[] {
  return [...templates].sort((left, right) =>
    left.name.localeCompare(right.name),
  );
}

export const templatesSlice = createSlice({
  name: 'templates',
  initialState,
  reducers: {
    templateUsed(state, { payload }: PayloadAction<string | null>) {
      state.lastUsedTemplateId = payload;
    },
    templatesLoaded(state, { payload }: PayloadAction<ProfileTemplate[]>) {
      state.templates = sortByName(payload);
    },
    templateSaved(state, { payload }: PayloadAction<ProfileTemplate>) {
      const otherTemplates = state.templates.filter(
        ({ id }) => id !== payload.id,
      );
      state.templates = sortByName([...otherTemplates, payload]);
    },
    templateDeleted(state, { payload }: PayloadAction<string>) {
      state.templates = state.templates.filter(({ id }) => id !== payload);
    },
  },
  extraReducers: builder => resetOnAccountChange(builder, initialState),
  selectors: {
    selectTemplates: state => state.templates,
    selectLastUsedTemplate: state =>
      state.templates.find(({ id }) => id === state.lastUsedTemplateId),
  },
});

export const { templatesLoaded, templateSaved, templateDeleted, templateUsed } =
  templatesSlice.actions;
export const { selectTemplates, selectLastUsedTemplate } =
  templatesSlice.selectors;

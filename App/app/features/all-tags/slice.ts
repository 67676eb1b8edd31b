import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from '@app/features/auth/slice';
import {
  EMPTY_TAG_FILTER,
  type TagFilter,
} from '@app/features/tags/list/tagFilter';

const initialState = { filter: EMPTY_TAG_FILTER };

export const allTagsSlice = createSlice({
  name: 'allTags',
  initialState,
  reducers: {
    allTagsFilterChanged(
      state,
      { payload }: PayloadAction<Partial<TagFilter>>,
    ) {
      Object.assign(state.filter, payload);
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: { selectAllTagsFilter: state => state.filter },
});

export const { allTagsFilterChanged } = allTagsSlice.actions;
export const { selectAllTagsFilter } = allTagsSlice.selectors;

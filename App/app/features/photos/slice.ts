import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  type AccountState,
  resetOnAccountChange,
} from '@app/features/auth/resetOnAccountChange';
import type { PhotoDetails } from '@app/features/uploads/types';

/** Keeps the stored row under Android's 2 MB, also with the longest captions. */
const MAX_CACHED_PHOTO_COUNT = 1000;

interface CachedPhoto extends PhotoDetails {
  tagId: string;
}

interface PhotosState extends AccountState {
  /** The most recently loaded first. */
  cachedPhotos: CachedPhoto[];
  /** Hides photos in pages that were loaded before their deletion. */
  deletedIds: string[];
}

const initialState: PhotosState = {
  accountId: null,
  cachedPhotos: [],
  deletedIds: [],
};

export const photosSlice = createSlice({
  name: 'photos',
  initialState,
  reducers: {
    photosLoaded(
      state,
      {
        payload: { tagId, photos },
      }: PayloadAction<{ tagId: string; photos: PhotoDetails[] }>,
    ) {
      state.cachedPhotos = [
        ...photos.map(({ id, caption, takenAt }) => ({
          id,
          tagId,
          caption,
          takenAt,
        })),
        ...state.cachedPhotos.filter(photo => photo.tagId !== tagId),
      ].slice(0, MAX_CACHED_PHOTO_COUNT);
    },
    photoSent(state, { payload }: PayloadAction<CachedPhoto>) {
      state.cachedPhotos = [payload, ...state.cachedPhotos].slice(
        0,
        MAX_CACHED_PHOTO_COUNT,
      );
    },
    photoDeleted(state, { payload }: PayloadAction<string>) {
      state.cachedPhotos = state.cachedPhotos.filter(
        ({ id }) => id !== payload,
      );
      state.deletedIds.push(payload);
    },
  },
  extraReducers: builder => resetOnAccountChange(builder, initialState),
});

export const { photosLoaded, photoSent, photoDeleted } = photosSlice.actions;

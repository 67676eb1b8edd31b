import { createSelector } from '@reduxjs/toolkit';

import type { Page, Photo } from '@haulfinch/data';

import {
  selectPendingUploads,
  selectTagAliases,
  selectUnsentUploads,
} from '@app/features/uploads/selectors';
import type { RootState } from '@app/redux/types';

import type { PhotoItem } from './types';

const selectDeletedIds = createSelector(
  [(state: RootState) => state.photos.deletedIds, selectPendingUploads],
  (deletedIds, uploads) =>
    new Set([
      ...deletedIds,
      ...uploads
        .filter(upload => upload.kind === 'photoDeletion')
        .map(({ photoId }) => photoId),
    ]),
);

/** A tag's photos as they will be once the queue is sent, newest first. */
export const selectTagPhotos = createSelector(
  [
    (state: RootState) => state.photos.cachedPhotos,
    selectUnsentUploads,
    selectTagAliases,
    selectDeletedIds,
    (_state: RootState, tagId: string) => tagId,
    (
      _state: RootState,
      _tagId: string,
      loadedPages: Page<Photo>[] | undefined,
    ) => loadedPages,
  ],
  (cachedPhotos, uploads, tagAliases, deletedIds, tagId, loadedPages = []) => {
    const queuedPhotos = uploads
      .filter(upload => upload.kind === 'photo')
      .filter(({ tag }) => (tagAliases[tag.id] ?? tag.id) === tagId)
      .map(({ id, photo }) => ({ ...photo, uploadId: id }));
    const photos: PhotoItem[] = [
      ...cachedPhotos.filter(photo => photo.tagId === tagId),
      ...loadedPages.flatMap(page => page.items),
      ...queuedPhotos,
    ];
    const photosById = new Map(photos.map(photo => [photo.id, photo]));
    return [...photosById.values()]
      .filter(({ id }) => !deletedIds.has(id))
      .sort(
        (left, right) => Date.parse(right.takenAt) - Date.parse(left.takenAt),
      );
  },
);

import { baseApi } from '@app/api/baseApi';
import { selectAccountId, sessionEnded } from '@app/features/auth/slice';
import { isPhotoChange } from '@app/features/uploads/schedulePhotos';
import { selectServerTagId } from '@app/features/uploads/selectors';
import { uploadSent } from '@app/features/uploads/slice';
import type { AppStartListening } from '@app/redux/types';

import { clearImageCache, getCachedFile } from './imageCache';
import { photoDeleted, photoSent } from './slice';

export function addPhotoListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: uploadSent,
    effect: async ({ payload: { upload } }, { dispatch, getState, extra }) => {
      if (!isPhotoChange(upload)) return;
      if (upload.accountId !== selectAccountId(getState())) return;

      if (upload.kind === 'photo') {
        const tagId = selectServerTagId(getState(), upload.tag.id);
        dispatch(photoSent({ ...upload.photo, tagId }));
        dispatch(
          baseApi.util.invalidateTags([{ type: 'TagHistory', id: tagId }]),
        );
        return;
      }
      const { files } = extra.services;
      dispatch(photoDeleted(upload.photoId));
      await files.deleteFile(getCachedFile(upload.photoId, 'file'));
      await files.deleteFile(getCachedFile(upload.photoId, 'thumbnail'));
    },
  });

  startListening({
    actionCreator: sessionEnded,
    effect: (_action, { extra }) => clearImageCache(extra.services.files),
  });
}

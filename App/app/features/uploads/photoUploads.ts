import { photoSchema } from '@haulfinch/data';

import {
  type ApiError,
  type ApiResult,
  UNREACHABLE_RESULT,
} from '@app/api/createApiClient';
import { emptyResponseSchema, sendApiRequest } from '@app/api/sendApiRequest';
import { selectAccountId } from '@app/features/auth/slice';
import type { AppThunk } from '@app/redux/types';

import { deleteStoredUpload } from './deleteStoredUpload';
import { getQueuedPhotoFile } from './photoFiles';
import { selectUnsentUploads } from './selectors';
import { uploadDiscarded } from './slice';
import type { PhotoUpload } from './types';

/** The responses of the photo routes hold no tag records. */
type PhotoResult = ApiResult<[]>;

const MISSING_FILE_ERROR: ApiError = {
  kind: 'rejected',
  status: 0,
  code: 'photoFileMissing',
  message: 'The photo is no longer on this phone. Take it again.',
};

export function uploadPhoto(
  tagId: string,
  { photo, sizeBytes, accountId }: PhotoUpload,
): AppThunk<Promise<PhotoResult>> {
  return async (dispatch, getState, { services: { files } }) => {
    const file = getQueuedPhotoFile(photo.id);
    // React Native reports a missing file as a network error, which is retried.
    if (!(await files.hasFile(file))) return { error: MISSING_FILE_ERROR };
    if (selectAccountId(getState()) !== accountId) return UNREACHABLE_RESULT;

    const body = new FormData();
    body.append('id', photo.id);
    body.append('caption', photo.caption);
    body.append('takenAt', photo.takenAt);
    files.appendToForm(body, 'file', file);
    const { error } = await dispatch(
      sendApiRequest({
        method: 'POST',
        path: `/tags/${tagId}/photos`,
        body,
        fileSizeBytes: sizeBytes,
        responseSchema: photoSchema,
      }),
    );
    const isDeleted =
      error?.kind === 'rejected' && error.code === 'photoDeleted';
    return error && !isDeleted ? { error } : { data: [] };
  };
}

export function uploadPhotoDeletion(
  photoId: string,
  accountId: string,
): AppThunk<Promise<PhotoResult>> {
  return async (dispatch, getState) => {
    // The upload remains if it was in flight when the user deleted the photo.
    await dispatch(discardPhotoUpload(photoId));
    if (selectAccountId(getState()) !== accountId) return UNREACHABLE_RESULT;

    const { error } = await dispatch(
      sendApiRequest({
        method: 'DELETE',
        path: `/photos/${photoId}`,
        responseSchema: emptyResponseSchema,
      }),
    );
    return error ? { error } : { data: [] };
  };
}

/** Removes the photo's upload and file from the queue, unless it is in flight. */
export function discardPhotoUpload(photoId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const target = selectUnsentUploads(getState()).find(
      upload => upload.kind === 'photo' && upload.photo.id === photoId,
    );
    if (!target || getState().uploads.sendingIds.includes(target.id)) return;
    await dispatch(deleteStoredUpload(target));
    dispatch(uploadDiscarded(target.id));
  };
}

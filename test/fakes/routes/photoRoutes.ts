import { v7 as createUuid } from 'uuid';

import {
  clampToPresent,
  MAX_PHOTO_BYTES,
  photoFieldsSchema,
} from '@haulfinch/data';

import { FakeHttpError } from '../FakeHttpError';
import {
  type FakeRequest,
  type FakeRoutes,
  getPage,
  getReadableTag,
} from './fakeRequest';

/** The fake decodes nothing: it trusts a file's type, and serves it unchanged. */
export const PHOTO_ROUTES: FakeRoutes = {
  'POST /tags/:id/photos': ({ organisation, id: tagId, body, user }) => {
    const tag = organisation.getTag(tagId);
    const form = body instanceof FormData ? Object.fromEntries(body) : {};
    const {
      id = createUuid(),
      caption,
      takenAt,
    } = photoFieldsSchema.parse(form);
    const file = parseImageFile(form.file);
    if (organisation.deletedPhotoIds.has(id)) {
      throw new FakeHttpError(
        410,
        'photoDeleted',
        'This photo has been deleted.',
      );
    }
    const storedPhoto = organisation.photos.get(id)?.photo;
    if (storedPhoto) return storedPhoto;
    const photo = {
      id,
      tagId: tag.id,
      storagePath: `${organisation.id}/${id}.jpg`,
      caption,
      takenAt: clampToPresent(takenAt, Date.now()),
      takenBy: user.id,
    };
    organisation.photos.set(id, { photo, file });
    return photo;
  },

  'GET /tags/:id/photos': request => {
    const tag = getReadableTag(request);
    const photos = [...request.organisation.photos.values()]
      .map(({ photo }) => photo)
      .filter(photo => photo.tagId === tag.id)
      .sort(
        (left, right) => Date.parse(left.takenAt) - Date.parse(right.takenAt),
      );
    return getPage(photos.reverse(), request.query);
  },

  'GET /photos/:id/file': getPhotoFile,
  'GET /photos/:id/thumbnail': getPhotoFile,

  'DELETE /photos/:id': ({ organisation, id }) => {
    organisation.photos.delete(id);
    organisation.deletedPhotoIds.add(id);
  },
};

function getPhotoFile(request: FakeRequest): Blob {
  const record = request.organisation.photos.get(request.id);
  if (!record) throw new FakeHttpError(404, 'notFound');
  getReadableTag({ ...request, id: record.photo.tagId });
  return record.file;
}

function parseImageFile(file: unknown): Blob {
  if (!(file instanceof Blob)) throw new FakeHttpError(400, 'invalidRequest');
  if (file.size > MAX_PHOTO_BYTES) {
    throw new FakeHttpError(
      413,
      'photoTooLarge',
      'This photo is too large. The limit is 15 MB.',
    );
  }
  if (!file.type.startsWith('image/') || file.type === 'image/svg+xml') {
    throw new FakeHttpError(
      415,
      'invalidImage',
      'This file is not a photo, or it is damaged. Use a JPEG or PNG.',
    );
  }
  return file;
}

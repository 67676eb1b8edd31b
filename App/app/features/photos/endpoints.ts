import {
  createPageSchema,
  type Page,
  type Photo,
  photoSchema,
  type Tag,
} from '@haulfinch/data';

import {
  baseApi,
  CURSOR_PAGINATION,
  provideTagHistory,
  toLocalRequest,
} from '@app/api/baseApi';
import { sendApiRequest } from '@app/api/sendApiRequest';

import { loadImageUri } from './loadImageUri';
import { addPhoto, deletePhoto, type NewPhoto } from './photoChanges';
import { photosLoaded } from './slice';
import type { PhotoItem, PhotoVariant } from './types';

const photoPageSchema = createPageSchema(photoSchema);

const photosApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getPhotos: build.infiniteQuery<
      Page<Photo>,
      { tagId: string },
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: { tagId }, pageParam }) =>
        sendApiRequest({
          path: `/tags/${tagId}/photos`,
          query: { cursor: pageParam },
          responseSchema: photoPageSchema,
        }),
      providesTags: provideTagHistory,
      async onQueryStarted({ tagId }, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (!result) return;
        const photos = result.data.pages.flatMap(page => page.items);
        dispatch(photosLoaded({ tagId, photos }));
      },
    }),
    getImageUri: build.query<
      string,
      { photoId: string; variant: PhotoVariant }
    >({
      query: ({ photoId, variant }) => loadImageUri(photoId, variant),
      // The file can be evicted while nothing displays it.
      keepUnusedDataFor: 0,
    }),
    addPhoto: build.mutation<unknown, NewPhoto>({
      query: newPhoto => toLocalRequest(addPhoto(newPhoto)),
    }),
    deletePhoto: build.mutation<unknown, { tag: Tag; photo: PhotoItem }>({
      query: ({ tag, photo }) => toLocalRequest(deletePhoto(tag, photo)),
    }),
  }),
});

export const {
  useGetPhotosInfiniteQuery,
  useGetImageUriQuery,
  useAddPhotoMutation,
  useDeletePhotoMutation,
} = photosApi;

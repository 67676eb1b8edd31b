import {
  createPageSchema,
  type Page,
  type Tag,
  tagSchema,
} from '@haulfinch/data';

import { baseApi, CURSOR_PAGINATION } from '@app/api/baseApi';
import { emptyResponseSchema, sendApiRequest } from '@app/api/sendApiRequest';

import { tagRemoved } from '../slice';

const tagPageSchema = createPageSchema(tagSchema);

/** Removed tags are not cached on the phone. */
const tagRemovalApi = baseApi.injectEndpoints({
  endpoints: build => ({
    removeTag: build.mutation<unknown, string>({
      query: tagId => async dispatch => {
        const result = await dispatch(
          sendApiRequest({
            method: 'DELETE',
            path: `/tags/${tagId}`,
            responseSchema: emptyResponseSchema,
          }),
        );
        if (!result.error) dispatch(tagRemoved(tagId));
        return result;
      },
      invalidatesTags: ['Incidents', 'Tags'],
    }),
    getRemovedTags: build.infiniteQuery<Page<Tag>, void, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam: cursor }) =>
        sendApiRequest({
          path: '/tags',
          query: { isRemoved: true, cursor },
          responseSchema: tagPageSchema,
        }),
      providesTags: ['Tags'],
    }),
    getTag: build.query<Tag, string>({
      query: tagId =>
        sendApiRequest({ path: `/tags/${tagId}`, responseSchema: tagSchema }),
    }),
  }),
});

export const {
  useRemoveTagMutation,
  useGetRemovedTagsInfiniteQuery,
  useGetTagQuery,
} = tagRemovalApi;

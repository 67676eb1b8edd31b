import {
  type TagAvailability,
  type TagAvailabilityQuery,
  tagAvailabilitySchema,
} from '@haulfinch/data';

import { baseApi } from '@app/api/baseApi';
import { sendApiRequest } from '@app/api/sendApiRequest';

import { refreshTagList } from './refreshTagList';

export const tagsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Screens read the result through `selectors.ts`, which also works offline. */
    getTags: build.query<null, void>({
      query: refreshTagList,
      providesTags: ['Tags'],
    }),
    getTagAvailability: build.query<TagAvailability, TagAvailabilityQuery>({
      query: query =>
        sendApiRequest({
          path: '/tags/availability',
          query,
          responseSchema: tagAvailabilitySchema,
        }),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useGetTagsQuery } = tagsApi;

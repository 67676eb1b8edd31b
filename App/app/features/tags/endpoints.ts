import {
  type Tag,
  type TagAvailability,
  type TagAvailabilityQuery,
  tagAvailabilitySchema,
  tagSchema,
} from '@haulfinch/data';

import { baseApi } from '@app/api/baseApi';
import type { ApiResult } from '@app/api/createApiClient';
import { fetchAllPages, sendApiRequest } from '@app/api/sendApiRequest';
import type { AppThunk } from '@app/redux/types';

import { tagListLoaded } from './slice';

export const tagsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Screens read the result through `selectTags`, which also works offline. */
    getTags: build.query<Tag[], void>({
      query: loadTagList,
      providesTags: ['Tags'],
      structuralSharing: false,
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

function loadTagList(): AppThunk<Promise<ApiResult<Tag[]>>> {
  return async (dispatch, getState) => {
    const previousIds = Object.keys(getState().tags.tagsById);
    const result = await dispatch(fetchAllPages('/tags', tagSchema));
    if (result.data)
      dispatch(tagListLoaded({ tags: result.data, previousIds }));
    return result;
  };
}

import { type ProfileTemplate, profileTemplateSchema } from '@haulfinch/data';

import { baseApi } from '@app/api/baseApi';
import { fetchAllPages } from '@app/api/sendApiRequest';

import { templatesLoaded } from './slice';

export const templatesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Screens read the result through `selectTemplates`, also offline. */
    getTemplates: build.query<ProfileTemplate[], void>({
      query: () => async dispatch => {
        const result = await dispatch(
          fetchAllPages('/templates', profileTemplateSchema),
        );
        if (result.data) dispatch(templatesLoaded(result.data));
        return result;
      },
    }),
  }),
});

export const { useGetTemplatesQuery } = templatesApi;

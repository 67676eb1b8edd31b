import {
  type ProfileTemplate,
  profileTemplateSchema,
  type TemplateBody,
} from '@haulfinch/data';

import { baseApi } from '@app/api/baseApi';
import {
  emptyResponseSchema,
  fetchAllPages,
  sendApiRequest,
} from '@app/api/sendApiRequest';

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
      providesTags: ['Templates'],
    }),
    saveTemplate: build.mutation<
      unknown,
      { id: string; isNew: boolean; body: TemplateBody }
    >({
      query: ({ id, isNew, body }) =>
        sendApiRequest({
          method: isNew ? 'POST' : 'PUT',
          path: isNew ? '/templates' : `/templates/${id}`,
          body: { ...body, id },
          responseSchema: profileTemplateSchema,
        }),
      invalidatesTags: ['Templates'],
    }),
    deleteTemplate: build.mutation<unknown, string>({
      query: id =>
        sendApiRequest({
          method: 'DELETE',
          path: `/templates/${id}`,
          responseSchema: emptyResponseSchema,
        }),
      invalidatesTags: ['Tags', 'Templates'],
    }),
  }),
});

export const {
  useGetTemplatesQuery,
  useSaveTemplateMutation,
  useDeleteTemplateMutation,
} = templatesApi;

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

import { templateDeleted, templateSaved, templatesLoaded } from './slice';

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
      query:
        ({ id, isNew, body }) =>
        async dispatch => {
          const result = await dispatch(
            sendApiRequest({
              method: isNew ? 'POST' : 'PUT',
              path: isNew ? '/templates' : `/templates/${id}`,
              body: { ...body, id },
              responseSchema: profileTemplateSchema,
            }),
          );
          if (result.data) dispatch(templateSaved(result.data));
          return result;
        },
      invalidatesTags: ['Templates'],
    }),
    deleteTemplate: build.mutation<unknown, string>({
      query: id => async dispatch => {
        const result = await dispatch(
          sendApiRequest({
            method: 'DELETE',
            path: `/templates/${id}`,
            responseSchema: emptyResponseSchema,
          }),
        );
        if (!result.error) dispatch(templateDeleted(id));
        return result;
      },
      invalidatesTags: ['Tags', 'Templates'],
    }),
  }),
});

export const {
  useGetTemplatesQuery,
  useSaveTemplateMutation,
  useDeleteTemplateMutation,
} = templatesApi;

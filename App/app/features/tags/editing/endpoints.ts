import type { Tag, UpdateTagBody } from '@haulfinch/data';

import { baseApi, toLocalRequest } from '@app/api/baseApi';

import { saveTagEdit } from '../saveTagUpdate';

const tagEditingApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Succeeds once the edit is in the upload queue. */
    editTag: build.mutation<unknown, { tag: Tag; body: UpdateTagBody }>({
      query: ({ tag, body }) => toLocalRequest(saveTagEdit(tag, body)),
    }),
  }),
});

export const { useEditTagMutation } = tagEditingApi;

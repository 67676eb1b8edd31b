import {
  type RequestCodeBody,
  type VerifyCodeBody,
  verifyCodeResponseSchema,
} from '@haulfinch/data';

import { baseApi } from '@app/api/baseApi';
import { emptyResponseSchema } from '@app/api/sendApiRequest';

import { startSession } from './session';

interface SignInRequest<Body> {
  serverUrl: string;
  body: Body;
}

const authApi = baseApi.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation<unknown, SignInRequest<RequestCodeBody>>({
      query:
        ({ serverUrl, body }) =>
        (_dispatch, _getState, { apiClient }) =>
          apiClient.sendRequest(
            { serverUrl },
            {
              method: 'POST',
              path: '/auth/code',
              body,
              responseSchema: emptyResponseSchema,
            },
          ),
    }),
    verifyCode: build.mutation<unknown, SignInRequest<VerifyCodeBody>>({
      query:
        ({ serverUrl, body }) =>
        async (dispatch, _getState, { apiClient }) => {
          const result = await apiClient.sendRequest(
            { serverUrl },
            {
              method: 'POST',
              path: '/auth/verify',
              body,
              responseSchema: verifyCodeResponseSchema,
            },
          );
          if (result.data) {
            await dispatch(startSession({ ...result.data, serverUrl }));
          }
          return result;
        },
    }),
  }),
});

export const { useRequestCodeMutation, useVerifyCodeMutation } = authApi;

import {
  type CurrentUser,
  currentUserSchema,
  type UpdateCurrentUserBody,
} from '@haulfinch/data';

import { baseApi } from '@app/api/baseApi';
import type { ApiRequest, ApiResult } from '@app/api/createApiClient';
import { sendApiRequest } from '@app/api/sendApiRequest';
import type { AppThunk } from '@app/redux/types';

import { updateSessionUser } from './session';

export const currentUserApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getCurrentUser: build.query<CurrentUser, void>({
      query: () => requestCurrentUser({ method: 'GET' }),
      providesTags: ['CurrentUser'],
    }),
    updateCurrentUser: build.mutation<CurrentUser, UpdateCurrentUserBody>({
      query: body => requestCurrentUser({ method: 'PATCH', body }),
    }),
  }),
});

export const { useGetCurrentUserQuery, useUpdateCurrentUserMutation } =
  currentUserApi;

/** The session keeps the result, so the role and preferences apply offline too. */
function requestCurrentUser(
  request: Pick<ApiRequest<CurrentUser>, 'method' | 'body'>,
): AppThunk<Promise<ApiResult<CurrentUser>>> {
  return async dispatch => {
    const result = await dispatch(
      sendApiRequest({
        ...request,
        path: '/me',
        responseSchema: currentUserSchema,
      }),
    );
    if (result.data) await dispatch(updateSessionUser(result.data));
    return result;
  };
}

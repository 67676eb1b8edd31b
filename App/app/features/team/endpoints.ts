import {
  type CreateUserBody,
  type UpdateUserBody,
  type User,
  userSchema,
} from '@haulfinch/data';

import { baseApi } from '@app/api/baseApi';
import {
  emptyResponseSchema,
  fetchAllPages,
  sendApiRequest,
} from '@app/api/sendApiRequest';

// A manager can change or remove their own membership, hence `CurrentUser`.
const teamApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getUsers: build.query<User[], void>({
      query: () => fetchAllPages('/users', userSchema),
      providesTags: ['Users'],
    }),
    createUser: build.mutation<unknown, CreateUserBody>({
      query: body =>
        sendApiRequest({
          method: 'POST',
          path: '/users',
          body,
          responseSchema: userSchema,
        }),
      invalidatesTags: ['Users'],
    }),
    updateUser: build.mutation<unknown, { id: string; body: UpdateUserBody }>({
      query: ({ id, body }) =>
        sendApiRequest({
          method: 'PATCH',
          path: `/users/${id}`,
          body,
          responseSchema: userSchema,
        }),
      invalidatesTags: ['CurrentUser', 'Users'],
    }),
    removeUser: build.mutation<unknown, string>({
      query: id =>
        sendApiRequest({
          method: 'DELETE',
          path: `/users/${id}`,
          responseSchema: emptyResponseSchema,
        }),
      invalidatesTags: ['CurrentUser', 'Users'],
    }),
  }),
});

export const {
  useGetUsersQuery,
  useCreateUserMutation,
  useUpdateUserMutation,
  useRemoveUserMutation,
} = teamApi;

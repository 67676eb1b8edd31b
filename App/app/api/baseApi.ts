import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import type { AppDispatch, AppThunk } from '@app/redux/types';

import type { ApiError, ApiResult } from './createApiClient';
import { SAVE_FAILED_MESSAGE } from './describeApiError';

/** An endpoint's `query` returns a thunk, usually `sendApiRequest(…)`. */
const dispatchRequest: BaseQueryFn<
  AppThunk<Promise<ApiResult<unknown>>>,
  unknown,
  ApiError
> = (requestThunk, { dispatch }: { dispatch: AppDispatch }) =>
  dispatch(requestThunk);

/** Each feature injects its endpoints. */
export const baseApi = createApi({
  baseQuery: dispatchRequest,
  tagTypes: [
    'CurrentUser',
    'Incidents',
    'TagHistory',
    'Tags',
    'Templates',
    'Users',
  ],
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

/** The `infiniteQueryOptions` of a list with keyset pagination. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: <Cursor>(lastPage: { nextCursor: Cursor }) =>
    lastPage.nextCursor,
};

/** The `providesTags` of a query that each upload for its tag invalidates. */
export function provideTagHistory(
  _result: unknown,
  _error: unknown,
  { tagId }: { tagId: string },
) {
  return [{ type: 'TagHistory' as const, id: tagId }];
}

/** The `query` of an endpoint that uses the phone's storage instead of the API. */
export function toLocalRequest(
  thunk: AppThunk<Promise<unknown>>,
): AppThunk<Promise<ApiResult<unknown>>> {
  return async (dispatch, _getState, { logger }) => {
    try {
      return { data: (await dispatch(thunk)) ?? null };
    } catch (error) {
      logger.error(`Storage failed: ${String(error)}`, error);
      return {
        error: {
          kind: 'rejected',
          status: 507,
          code: 'saveFailed',
          message: SAVE_FAILED_MESSAGE,
        },
      };
    }
  };
}

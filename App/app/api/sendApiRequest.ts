import { createAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { createPageSchema, MAX_PAGE_SIZE, type Page } from '@haulfinch/data';

import { serverReachabilityObserved } from '@app/redux/deviceSlice';
import type { AppThunk } from '@app/redux/types';

import {
  type ApiRequest,
  type ApiResult,
  UNREACHABLE_RESULT,
} from './createApiClient';

/** The body of a 204 response. */
export const emptyResponseSchema = z.literal('');

/** The server answered 401 to the current session's token. */
export const sessionRejected = createAction('api/sessionRejected');

/**
 * Sends `request` as the signed-in user. If the session has ended by the time
 * of the response, the result is "unreachable": a write stays queued, and one
 * account's data never reaches the next.
 */
export function sendApiRequest<Data>(
  request: ApiRequest<Data>,
): AppThunk<Promise<ApiResult<Data>>> {
  return async (dispatch, getState, { apiClient }) => {
    const { session } = getState().auth;
    if (!session) return UNREACHABLE_RESULT;

    const result = await apiClient.sendRequest(session, request);
    if (getState().auth.session?.token !== session.token) {
      return UNREACHABLE_RESULT;
    }
    dispatch(serverReachabilityObserved(result.error?.kind !== 'unreachable'));
    if (result.error?.kind === 'rejected' && result.error.status === 401) {
      dispatch(sessionRejected());
      return UNREACHABLE_RESULT;
    }
    return result;
  };
}

export function fetchAllPages<Item>(
  path: string,
  itemSchema: z.ZodType<Item>,
): AppThunk<Promise<ApiResult<Item[]>>> {
  const responseSchema = createPageSchema(itemSchema);
  return async dispatch => {
    const items: Item[] = [];
    let cursor: string | null = null;
    do {
      const query: object = { cursor, limit: MAX_PAGE_SIZE };
      const result: ApiResult<Page<Item>> = await dispatch(
        sendApiRequest({ path, query, responseSchema }),
      );
      if (result.error) return result;
      items.push(...result.data.items);
      cursor = result.data.nextCursor;
    } while (cursor);
    return { data: items };
  };
}

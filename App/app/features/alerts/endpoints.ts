import {
  type AcknowledgeBody,
  acknowledgeResponseSchema,
  type Alert,
  alertSchema,
  createPageSchema,
  type IncidentPage,
  incidentPageSchema,
  type Page,
} from '@haulfinch/data';

import { baseApi, CURSOR_PAGINATION } from '@app/api/baseApi';
import { emptyResponseSchema, sendApiRequest } from '@app/api/sendApiRequest';

import { firstPageLoaded } from './incidentsSlice';
import { selectPushToken } from './slice';

const alertPageSchema = createPageSchema(alertSchema);

export const alertsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getIncidents: build.infiniteQuery<
      IncidentPage,
      { isOpen?: true },
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query:
        ({ queryArg: { isOpen }, pageParam: cursor }) =>
        async dispatch => {
          const result = await dispatch(
            sendApiRequest({
              path: '/incidents',
              query: { isOpen, cursor },
              responseSchema: incidentPageSchema,
            }),
          );
          if (result.data && !isOpen && !cursor)
            dispatch(firstPageLoaded(result.data));
          return result;
        },
      providesTags: ['Incidents'],
    }),
    getAlerts: build.infiniteQuery<
      Page<Alert>,
      { incidentId: string },
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam: cursor }) =>
        sendApiRequest({
          path: '/alerts',
          query: { ...queryArg, cursor },
          responseSchema: alertPageSchema,
        }),
      providesTags: ['Incidents'],
    }),
    acknowledgeIncidents: build.mutation<
      unknown,
      { tagId: string; body: AcknowledgeBody }
    >({
      query: ({ tagId, body }) =>
        sendApiRequest({
          method: 'POST',
          path: `/tags/${tagId}/acknowledgements`,
          body,
          responseSchema: acknowledgeResponseSchema,
        }),
      invalidatesTags: ['Incidents'],
    }),
    sendTestNotification: build.mutation<unknown, void>({
      query: () => (dispatch, getState) =>
        dispatch(
          sendApiRequest({
            method: 'POST',
            path: '/push/test',
            body: { pushToken: selectPushToken(getState()) },
            responseSchema: emptyResponseSchema,
          }),
        ),
    }),
  }),
});

export const {
  useGetIncidentsInfiniteQuery,
  useGetAlertsInfiniteQuery,
  useAcknowledgeIncidentsMutation,
  useSendTestNotificationMutation,
} = alertsApi;

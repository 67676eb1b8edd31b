import {
  createPageSchema,
  type Incident,
  incidentSchema,
  type Page,
} from '@haulfinch/data';

import { baseApi, CURSOR_PAGINATION } from '@app/api/baseApi';
import { sendApiRequest } from '@app/api/sendApiRequest';

const incidentPageSchema = createPageSchema(incidentSchema);

const alertsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getIncidents: build.infiniteQuery<Page<Incident>, void, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) =>
        sendApiRequest({
          path: '/incidents',
          query: { cursor: pageParam },
          responseSchema: incidentPageSchema,
        }),
      providesTags: ['Incidents'],
    }),
  }),
});

export const { useGetIncidentsInfiniteQuery } = alertsApi;

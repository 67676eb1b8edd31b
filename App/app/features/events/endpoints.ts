import {
  type Chart,
  type ChartQuery,
  chartSchema,
  type EventDetail,
  eventDetailSchema,
} from '@haulfinch/data';

import { baseApi, provideTagHistory } from '@app/api/baseApi';
import { sendApiRequest } from '@app/api/sendApiRequest';

import type { EventTarget } from './eventTarget';

const eventsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getEventDetail: build.query<EventDetail, EventTarget>({
      query: ({ tagId, event: { sensor, tagSeq, occurredAt } }) =>
        sendApiRequest({
          path: `/tags/${tagId}/events/detail`,
          query: { sensor, tagSeq, occurredAt },
          responseSchema: eventDetailSchema,
        }),
      providesTags: (_result, _error, { tagId }) => [
        'Incidents',
        { type: 'TagHistory', id: tagId },
      ],
    }),
    getChart: build.query<Chart, ChartQuery & { tagId: string }>({
      query: ({ tagId, ...query }) =>
        sendApiRequest({
          path: `/tags/${tagId}/chart`,
          query,
          responseSchema: chartSchema,
        }),
      providesTags: provideTagHistory,
    }),
  }),
});

export const { useGetEventDetailQuery, useGetChartQuery } = eventsApi;

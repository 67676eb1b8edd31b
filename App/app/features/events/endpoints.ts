import {
  type Chart,
  type ChartQuery,
  chartSchema,
  type EventDetail,
  eventDetailSchema,
} from '@haulfinch/data';

import {
  baseApi,
  CURSOR_PAGINATION,
  provideTagHistory,
  toLocalRequest,
} from '@app/api/baseApi';
import { sendApiRequest } from '@app/api/sendApiRequest';

import type { EventTarget } from './eventTarget';
import {
  type QueuedEventPage,
  type QueuedEventQuery,
  readQueuedEvents,
} from './queuedEvents';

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
    getQueuedEvents: build.infiniteQuery<
      QueuedEventPage,
      QueuedEventQuery,
      number | null
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) =>
        toLocalRequest(readQueuedEvents(queryArg, pageParam)),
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

export const {
  useGetEventDetailQuery,
  useGetChartQuery,
  useGetQueuedEventsInfiniteQuery,
} = eventsApi;

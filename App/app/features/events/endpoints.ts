import {
  type Chart,
  type ChartQuery,
  chartSchema,
  createPageSchema,
  type EventDetail,
  eventDetailSchema,
  type Page,
  type Sensor,
  sensorEventSchema,
  type TimelineEntry,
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

/** As timeline entries, which `mergeHistory` combines with queued events. */
const eventPageSchema = createPageSchema(
  sensorEventSchema.transform((event): TimelineEntry => ({
    kind: 'event',
    id: event.id,
    occurredAt: event.occurredAt,
    event,
  })),
);

const eventsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getEvents: build.infiniteQuery<
      Page<TimelineEntry>,
      { tagId: string; sensor: Sensor },
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: { tagId, sensor }, pageParam: cursor }) =>
        sendApiRequest({
          path: `/tags/${tagId}/events`,
          query: { sensor, cursor },
          responseSchema: eventPageSchema,
        }),
      providesTags: provideTagHistory,
    }),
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
  useGetEventsInfiniteQuery,
  useGetQueuedEventsInfiniteQuery,
} = eventsApi;

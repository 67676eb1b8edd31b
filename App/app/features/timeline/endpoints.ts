import {
  createPageSchema,
  type Page,
  type PageQuery,
  type TimelineEntry,
  timelineEntrySchema,
  type TimelineQuery,
  type TimeRange,
  type Track,
  trackSchema,
} from '@haulfinch/data';

import {
  baseApi,
  CURSOR_PAGINATION,
  provideTagHistory,
} from '@app/api/baseApi';
import { sendApiRequest } from '@app/api/sendApiRequest';

export type TimelineFilter = Omit<TimelineQuery, keyof PageQuery>;

const timelinePageSchema = createPageSchema(timelineEntrySchema);

const timelineApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getTimeline: build.infiniteQuery<
      Page<TimelineEntry>,
      TimelineFilter & { tagId: string },
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: { tagId, ...filter }, pageParam: cursor }) =>
        sendApiRequest({
          path: `/tags/${tagId}/timeline`,
          query: { ...filter, cursor },
          responseSchema: timelinePageSchema,
        }),
      providesTags: provideTagHistory,
    }),
    getTrack: build.query<Track, TimeRange & { tagId: string }>({
      query: ({ tagId, ...query }) =>
        sendApiRequest({
          path: `/tags/${tagId}/track`,
          query,
          responseSchema: trackSchema,
        }),
      providesTags: provideTagHistory,
    }),
  }),
});

export const { useGetTimelineInfiniteQuery, useGetTrackQuery } = timelineApi;

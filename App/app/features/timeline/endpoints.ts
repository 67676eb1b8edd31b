import {
  createPageSchema,
  type Page,
  type TimelineEntry,
  timelineEntrySchema,
} from '@haulfinch/data';

import {
  baseApi,
  CURSOR_PAGINATION,
  provideTagHistory,
} from '@app/api/baseApi';
import { sendApiRequest } from '@app/api/sendApiRequest';

const timelinePageSchema = createPageSchema(timelineEntrySchema);

const timelineApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getTimeline: build.infiniteQuery<
      Page<TimelineEntry>,
      { tagId: string },
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: { tagId }, pageParam }) =>
        sendApiRequest({
          path: `/tags/${tagId}/timeline`,
          query: { cursor: pageParam },
          responseSchema: timelinePageSchema,
        }),
      providesTags: provideTagHistory,
    }),
  }),
});

export const { useGetTimelineInfiniteQuery } = timelineApi;

import {
  createPageSchema,
  idParamsSchema,
  timelineEntrySchema,
  timelineQuerySchema,
  timeRangeSchema,
  trackSchema,
} from '@haulfinch/data';

import type { RoutePlugin } from '../../http/RoutePlugin';
import { getReadableTag } from '../tags/queries';
import { getTrackPath } from './getTrackPath';
import { getViolationPins } from './getViolationPins';
import { listTimelineEntries } from './queries';

export const timelineRoutes: RoutePlugin = async (server, { database }) => {
  server.get(
    '/tags/:id/timeline',
    {
      schema: {
        operationId: 'listTimelineEntries',
        summary: 'List the timeline of a tag, newest first',
        params: idParamsSchema,
        querystring: timelineQuerySchema,
        response: { 200: createPageSchema(timelineEntrySchema) },
      },
    },
    async ({ session, params, query }) => {
      const tag = await getReadableTag(database, session.user, params.id);
      return listTimelineEntries(database, tag, query);
    },
  );

  server.get(
    '/tags/:id/track',
    {
      schema: {
        operationId: 'getTrack',
        summary: 'Get the path and violation positions of a tag',
        params: idParamsSchema,
        querystring: timeRangeSchema,
        response: { 200: trackSchema },
      },
    },
    async ({ session, params, query }) => {
      const tag = await getReadableTag(database, session.user, params.id);
      const [path, violations] = await Promise.all([
        getTrackPath(database, tag, query),
        getViolationPins(database, tag, query),
      ]);
      return { path, violations };
    },
  );
};

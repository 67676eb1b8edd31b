import { z } from 'zod';

import {
  batchResponseSchema,
  chartQuerySchema,
  chartSchema,
  createPageSchema,
  eventDetailQuerySchema,
  eventDetailSchema,
  eventInputSchema,
  eventPageQuerySchema,
  idParamsSchema,
  MAX_BATCH_SIZE,
  parseBatch,
  sensorEventSchema,
  uploadEventsBodySchema,
} from '@haulfinch/data';

import type { RoutePlugin } from '../../http/RoutePlugin';
import { getReadableTag } from '../tags/queries';
import { getChartPoints } from './getChartPoints';
import { getEventDetail } from './getEventDetail';
import { ingestEvents } from './ingest/ingestEvents';
import { listEvents } from './queries';

/** Validates twice as fast. Not in `Data`, because compiling needs `new Function`. */
const compiledEventSchema = z.compile(eventInputSchema);

export const eventRoutes: RoutePlugin = async (server, { database }) => {
  server.post(
    '/tags/:id/events',
    {
      schema: {
        operationId: 'uploadEvents',
        summary: 'Store events and raise their alerts',
        description:
          'An event whose `tagSeq` is already stored counts as a duplicate. An invalid one is listed in `rejected`, and the rest are stored.',
        documentedBody: uploadEventsBodySchema.extend({
          events: eventInputSchema.array().max(MAX_BATCH_SIZE),
        }),
        params: idParamsSchema,
        body: uploadEventsBodySchema,
        response: { 200: batchResponseSchema },
      },
    },
    async ({ session, params, body }) => {
      const { accepted, rejected } = parseBatch(
        compiledEventSchema,
        body.events,
      );
      const result = await ingestEvents(database, session.user, {
        ...body,
        tagId: params.id,
        events: accepted,
      });
      return { ...result, rejected };
    },
  );

  server.get(
    '/tags/:id/events',
    {
      schema: {
        operationId: 'listEvents',
        summary: 'List the events of a tag, newest first',
        params: idParamsSchema,
        querystring: eventPageQuerySchema,
        response: { 200: createPageSchema(sensorEventSchema) },
      },
    },
    async ({ session, params, query }) => {
      const tag = await getReadableTag(database, session.user, params.id);
      return listEvents(database, tag, query);
    },
  );

  server.get(
    '/tags/:id/events/detail',
    {
      schema: {
        operationId: 'getEventDetail',
        summary: 'Get the details of one event',
        params: idParamsSchema,
        querystring: eventDetailQuerySchema,
        response: { 200: eventDetailSchema },
      },
    },
    async ({ session, params, query }) => {
      const tag = await getReadableTag(database, session.user, params.id);
      return getEventDetail(database, tag, query);
    },
  );

  server.get(
    '/tags/:id/chart',
    {
      schema: {
        operationId: 'getChart',
        summary: 'Get the chart points of one sensor',
        params: idParamsSchema,
        querystring: chartQuerySchema,
        response: { 200: chartSchema },
      },
    },
    async ({ session, params, query }) => {
      const tag = await getReadableTag(database, session.user, params.id);
      return { points: await getChartPoints(database, tag, query) };
    },
  );
};

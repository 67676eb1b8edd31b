import {
  alertPageQuerySchema,
  canReadTag,
  eventInputSchema,
  eventPageQuerySchema,
  fixInputSchema,
  parseBatch,
  timelineQuerySchema,
  timeRangeSchema,
  uploadEventsBodySchema,
  uploadFixesBodySchema,
} from '@haulfinch/data';

import { getTrack, listTimelineEntries } from '../fakeTimeline';
import { type FakeRoutes, getPage, getReadableTag } from './fakeRequest';

export const HISTORY_ROUTES: FakeRoutes = {
  'POST /tags/:id/events': ({ organisation, id, body, user }) => {
    const { sequenceEpoch, anchorEvent, events } =
      uploadEventsBodySchema.parse(body);
    const { accepted, rejected } = parseBatch(eventInputSchema, events);
    const tag = organisation.getTag(id);
    const batch = {
      sequenceEpoch: sequenceEpoch ?? tag.sequenceEpoch,
      anchorEvent,
      events: accepted,
    };
    const insertedCount = organisation.insertEvents(tag, batch, user);
    const duplicateCount = accepted.length - insertedCount;
    return {
      insertedCount,
      duplicateCount,
      rejected,
      tag: organisation.getTag(id),
    };
  },

  'POST /tags/:id/fixes': ({ organisation, id, body, user }) => {
    const { fixes } = uploadFixesBodySchema.parse(body);
    const { accepted, rejected } = parseBatch(fixInputSchema, fixes);
    const insertedCount = organisation.insertFixes(id, accepted, user);
    const duplicateCount = accepted.length - insertedCount;
    return {
      insertedCount,
      duplicateCount,
      rejected,
      tag: organisation.getTag(id),
    };
  },

  'GET /tags/:id/events': request => {
    const { sensor } = eventPageQuerySchema.parse(request.query);
    const events = request.organisation
      .listEvents(getReadableTag(request).id)
      .filter(event => !sensor || event.sensor === sensor);
    return getPage(events, request.query);
  },

  'GET /tags/:id/timeline': request => {
    const entries = listTimelineEntries(
      request.organisation,
      getReadableTag(request).id,
      timelineQuerySchema.parse(request.query),
    );
    return getPage(entries, request.query);
  },

  'GET /tags/:id/track': request =>
    getTrack(
      request.organisation,
      getReadableTag(request).id,
      timeRangeSchema.parse(request.query),
    ),

  'GET /alerts': ({ organisation, query, user }) => {
    const { incidentId } = alertPageQuerySchema.parse(query);
    const alerts = organisation.alerts
      .listAlerts()
      .filter(alert => canReadTag(user, organisation.getTag(alert.tagId)))
      .filter(alert => !incidentId || alert.incidentId === incidentId);
    return getPage(alerts, query);
  },
};

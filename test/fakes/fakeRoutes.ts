import { v5 as createNameUuid } from 'uuid';

import {
  createTagBodySchema,
  eventInputSchema,
  type Page,
  pageQuerySchema,
  parseBatch,
  sightingBatchSchema,
  tagAvailabilityQuerySchema,
  tagPageQuerySchema,
  tagRevisionsQuerySchema,
  updateTagBodySchema,
  uploadEventsBodySchema,
  type User,
} from '@haulfinch/data';

import type { FakeOrganisation } from './FakeOrganisation';

export interface FakeRequest {
  user: User;
  organisation: FakeOrganisation;
  /** The `:id` of the route. */
  id: string;
  query: unknown;
  body: unknown;
}

/** The routes that need a session. */
export const FAKE_ROUTES: Record<string, (request: FakeRequest) => unknown> = {
  'GET /me': ({ user, organisation: { id } }) => ({
    ...user,
    organisation: { id, name: 'Test organisation' },
  }),

  'GET /tags': ({ organisation: { tags }, query }) => {
    const { ids = [...tags.keys()] } = tagPageQuerySchema.parse(query);
    return getPage(ids.flatMap(id => tags.get(id) ?? []).reverse(), query);
  },

  'GET /tags/revisions': ({ organisation, query }) => {
    const revisions = Object.fromEntries(
      [...organisation.tags.values()].map(tag => [tag.id, tag.revision]),
    );
    const digest = createNameUuid(JSON.stringify(revisions), organisation.id);
    const isCurrent = tagRevisionsQuerySchema.parse(query).digest === digest;
    return { digest, revisions: isCurrent ? null : revisions };
  },

  'POST /sightings': ({ organisation, body, user }) =>
    organisation.storeSightings(sightingBatchSchema.parse(body), user),

  'GET /tags/availability': ({ organisation, query }) => {
    const { deviceId, name } = tagAvailabilityQuerySchema.parse(query);
    const isRegistered = organisation.findTagByDeviceId(deviceId) !== undefined;
    return {
      deviceOwner: isRegistered ? 'ownOrganisation' : 'none',
      isNameAvailable: !organisation.isNameTaken(name, deviceId),
    };
  },

  'POST /tags': ({ organisation, body, user }) =>
    organisation.registerTag(createTagBodySchema.parse(body), user),

  'PATCH /tags/:id': ({ organisation, id, body }) =>
    organisation.updateTag(id, updateTagBodySchema.parse(body)),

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

  // The fake keeps no history of conditions and configurations.
  'GET /tags/:id/timeline': ({ organisation, id, query }) => {
    const entries = organisation
      .listEvents(organisation.getTag(id).id)
      .map(event => ({
        kind: 'event',
        id: event.id,
        occurredAt: event.occurredAt,
        event,
      }));
    return getPage(entries, query);
  },

  'GET /templates': ({ organisation, query }) =>
    getPage([...organisation.templates.values()].reverse(), query),
};

function getPage<Item>(items: Item[], query: unknown): Page<Item> {
  const { cursor = '0', limit } = pageQuerySchema.parse(query);
  const endIndex = Number(cursor) + limit;
  return {
    items: items.slice(Number(cursor), endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}

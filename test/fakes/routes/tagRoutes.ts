import { v5 as createNameUuid } from 'uuid';

import {
  createTagBodySchema,
  getCurrentTimestamp,
  sightingBatchSchema,
  tagAvailabilityQuerySchema,
  tagPageQuerySchema,
  tagRevisionsQuerySchema,
  updateTagBodySchema,
} from '@haulfinch/data';

import {
  type FakeRoutes,
  getPage,
  getReadableTag,
  requireManager,
} from './fakeRequest';

export const TAG_ROUTES: FakeRoutes = {
  'GET /tags': ({ organisation, query, user }) => {
    const { ids, isRemoved } = tagPageQuerySchema.parse(query);
    if (isRemoved) requireManager(user);
    const requestedIds = new Set(ids);
    const tags = organisation
      .listTags({ isRemoved })
      .filter(tag => !ids || requestedIds.has(tag.id));
    return getPage(tags.reverse(), query);
  },

  'GET /tags/:id': getReadableTag,

  'GET /tags/revisions': ({ organisation, query }) => {
    const revisions = Object.fromEntries(
      organisation.listTags().map(tag => [tag.id, tag.revision]),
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

  'DELETE /tags/:id': ({ organisation, id, user }) => {
    requireManager(user);
    const tag = organisation.getTag(id);
    if (tag.removedAt) return;
    organisation.saveTag({ ...tag, removedAt: getCurrentTimestamp() });
  },
};

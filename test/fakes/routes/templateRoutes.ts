import { v7 as createUuid } from 'uuid';

import {
  createTemplateBodySchema,
  getCurrentTimestamp,
  getNameKey,
  type ProfileTemplate,
  templateBodySchema,
} from '@haulfinch/data';

import { createNameTakenError, FakeHttpError } from '../FakeHttpError';
import {
  type FakeRequest,
  type FakeRoutes,
  getPage,
  requireManager,
} from './fakeRequest';

export const TEMPLATE_ROUTES: FakeRoutes = {
  'GET /templates': ({ organisation, query }) =>
    getPage([...organisation.templates.values()].reverse(), query),

  'POST /templates': request => {
    requireManager(request.user);
    const { id } = createTemplateBodySchema.parse(request.body);
    return saveTemplate({ ...request, id: id ?? createUuid() });
  },

  'PUT /templates/:id': request => {
    requireEditableTemplate(request);
    return saveTemplate(request);
  },

  'DELETE /templates/:id': request => {
    requireEditableTemplate(request);
    const { organisation, id } = request;
    organisation.templates.delete(id);
    for (const tag of organisation.tags.values()) {
      if (tag.profileId !== id) continue;
      organisation.saveTag({ ...tag, profileId: null });
    }
  },
};

function requireEditableTemplate({ organisation, id, user }: FakeRequest) {
  requireManager(user);
  if (organisation.templates.has(id)) return;
  throw new FakeHttpError(404, 'notFound', 'This template no longer exists.');
}

function saveTemplate({
  organisation,
  id,
  body,
}: FakeRequest): ProfileTemplate {
  const fields = templateBodySchema.parse(body);
  const isNameTaken = [...organisation.templates.values()].some(
    other =>
      other.id !== id && getNameKey(other.name) === getNameKey(fields.name),
  );
  if (isNameTaken) throw createNameTakenError('template');
  const template = {
    ...fields,
    id,
    orgId: organisation.id,
    description: fields.description ?? '',
    updatedAt: getCurrentTimestamp(),
  };
  organisation.templates.set(id, template);
  return template;
}

import {
  canReadTag,
  type Page,
  pageQuerySchema,
  type Tag,
  type User,
} from '@haulfinch/data';

import { FakeHttpError } from '../FakeHttpError';
import type { FakeOrganisation } from '../FakeOrganisation';

export interface FakeRequest {
  user: User;
  organisation: FakeOrganisation;
  /** The `:id` of the route. */
  id: string;
  query: unknown;
  body: unknown;
}

/** A handler that returns nothing answers 204. */
export type FakeRoutes = Record<string, (request: FakeRequest) => unknown>;

export function requireManager({ role }: User): void {
  if (role === 'manager') return;
  throw new FakeHttpError(403, 'forbidden', 'Only a manager can do this.');
}

export function getReadableTag({ organisation, id, user }: FakeRequest): Tag {
  const tag = organisation.getTag(id);
  if (!canReadTag(user, tag)) throw new FakeHttpError(404, 'notFound');
  return tag;
}

export function getPage<Item>(items: Item[], query: unknown): Page<Item> {
  const { cursor = '0', limit } = pageQuerySchema.parse(query);
  const endIndex = Number(cursor) + limit;
  return {
    items: items.slice(Number(cursor), endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}

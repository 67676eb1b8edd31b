import type pg from 'pg';

import type {
  EvaluatedEvent,
  EventInput,
  EventKey,
  Tag,
  User,
} from '@haulfinch/data';

import type { Queryable } from '../../../database/createDatabase';

export interface EventBatch {
  tagId: string;
  sequenceEpoch?: number | null;
  anchorEvent?: EventKey | null;
  events: readonly EventInput[];
}

export interface IngestContext {
  transaction: Queryable;
  /** The connection of `transaction`, for prepared statements. */
  client: pg.ClientBase;
  /** The locked tag, as it was before the batch. */
  tag: Tag;
  user: User;
  sequenceEpoch: number;
  nowMs: number;
}

export type BatchEvent = EvaluatedEvent & { id: string };

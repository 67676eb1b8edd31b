import type { BatchResponse, EventInput, User } from '@haulfinch/data';

import {
  type Database,
  runTransactionWithClient,
} from '../../../database/createDatabase';
import { lockTag, saveTag } from '../../tags/queries';
import { recordConditionChanges } from '../../timeline/recordChanges';
import { applyEventsToTag } from './applyEventsToTag';
import { evaluateBatch } from './evaluateBatch';
import { findConditionChanges } from './findConditionChanges';
import { insertEvents } from './insertEvents';
import { raiseAlerts } from './raiseAlerts';
import type { IngestContext } from './types';

interface EventBatch {
  tagId: string;
  sequenceEpoch?: number | null;
  events: readonly EventInput[];
}

/**
 * Stores `batch` with its alerts and deliveries, all or nothing. The number of
 * statements does not depend on the size of the batch.
 */
export function ingestEvents(
  database: Database,
  user: User,
  batch: EventBatch,
): Promise<Omit<BatchResponse, 'rejected'>> {
  return runTransactionWithClient(database, async (transaction, client) => {
    const tag = await lockTag(transaction, user.orgId, batch.tagId);
    const context: IngestContext = {
      transaction,
      client,
      tag,
      user,
      sequenceEpoch: batch.sequenceEpoch ?? tag.sequenceEpoch,
      nowMs: Date.now(),
    };

    const events = evaluateBatch(context, batch.events);
    const insertedEvents = await insertEvents(context, events);
    const updatedTag = applyEventsToTag(context, events, insertedEvents);
    await recordConditionChanges(
      transaction,
      tag,
      findConditionChanges(tag, updatedTag, insertedEvents),
    );
    await raiseAlerts(context, insertedEvents);

    return {
      insertedCount: insertedEvents.length,
      duplicateCount: batch.events.length - insertedEvents.length,
      tag: await saveTag(transaction, updatedTag),
    };
  });
}

import type { BatchResponse, User } from '@haulfinch/data';

import {
  type Database,
  runTransactionWithClient,
} from '../../../database/createDatabase';
import { lockTag, saveTag } from '../../tags/queries';
import { resolveBatchEpoch } from './resolveBatchEpoch';
import { storeEvents } from './storeEvents';
import type { EventBatch } from './types';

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
    const { sequenceEpoch, storedSeqs } = await resolveBatchEpoch(
      client,
      tag,
      batch,
    );
    const { insertedCount, tag: updatedTag } = await storeEvents(
      { transaction, client, tag, user, sequenceEpoch, nowMs: Date.now() },
      batch.events,
      storedSeqs,
    );
    return {
      insertedCount,
      duplicateCount: batch.events.length - insertedCount,
      tag: await saveTag(transaction, updatedTag),
    };
  });
}

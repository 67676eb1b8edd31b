import type { EventInput, Tag } from '@haulfinch/data';

import { recordConditionChanges } from '../../timeline/recordChanges';
import { applyEventsToTag } from './applyEventsToTag';
import { evaluateBatch } from './evaluateBatch';
import { findConditionChanges } from './findConditionChanges';
import { insertEvents } from './insertEvents';
import { raiseAlerts } from './raiseAlerts';
import type { IngestContext } from './types';

/**
 * Evaluates and inserts `inputs`, and raises their alerts. `storedSeqs` must
 * include every input that is already stored. The caller saves `tag`.
 */
export async function storeEvents(
  context: IngestContext,
  inputs: readonly EventInput[],
  storedSeqs: ReadonlySet<number>,
): Promise<{ insertedCount: number; tag: Tag }> {
  const events = evaluateBatch(context, inputs);
  const insertedEvents = events.filter(event => !storedSeqs.has(event.tagSeq));
  await insertEvents(context, insertedEvents);
  const tag = applyEventsToTag(context, events, insertedEvents);
  await recordConditionChanges(
    context.transaction,
    context.tag,
    findConditionChanges(context.tag, tag, insertedEvents),
  );
  await raiseAlerts(context, insertedEvents);
  return { insertedCount: insertedEvents.length, tag };
}

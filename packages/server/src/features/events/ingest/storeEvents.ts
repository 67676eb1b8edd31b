import type { EventInput, Tag } from '@haulfinch/data';

import { recordConditionChanges } from '../../timeline/recordChanges';
import { applyEventsToTag } from './applyEventsToTag';
import { evaluateBatch } from './evaluateBatch';
import { findConditionChanges } from './findConditionChanges';
import { insertEvents } from './insertEvents';
import { raiseAlerts } from './raiseAlerts';
import type { IngestContext } from './types';

/** Evaluates and inserts `inputs`, and raises their alerts. The caller saves `tag`. */
export async function storeEvents(
  context: IngestContext,
  inputs: readonly EventInput[],
  storedSeqs: ReadonlySet<number> = new Set(),
): Promise<{ insertedCount: number; tag: Tag }> {
  const events = evaluateBatch(context, inputs);
  const insertedEvents = await insertEvents(
    context,
    events.filter(event => !storedSeqs.has(event.tagSeq)),
  );
  const tag = applyEventsToTag(context, events, insertedEvents);
  await recordConditionChanges(
    context.transaction,
    context.tag,
    findConditionChanges(context.tag, tag, insertedEvents),
  );
  await raiseAlerts(context, insertedEvents);
  return { insertedCount: insertedEvents.length, tag };
}

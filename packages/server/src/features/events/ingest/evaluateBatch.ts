import { evaluateEvent, type EventInput } from '@haulfinch/data';

import { createIdGenerator } from '../../../database/createIdGenerator';
import type { BatchEvent, IngestContext } from './types';

/**
 * Evaluates the first event of each `tagSeq`. The result is in time order, and
 * so are its ids, which break ties in lists.
 */
export function evaluateBatch(
  context: IngestContext,
  events: readonly EventInput[],
): BatchEvent[] {
  const eventsBySeq = new Map<number, EventInput>();
  for (const event of events) {
    if (!eventsBySeq.has(event.tagSeq)) eventsBySeq.set(event.tagSeq, event);
  }
  const createId = createIdGenerator(context.nowMs);
  // A spread in place of `Object.assign` would copy every event.
  return [...eventsBySeq.values()]
    .sort(compareEvents)
    .map(event =>
      Object.assign(evaluateEvent(event, context), { id: createId() }),
    );
}

function compareEvents(left: EventInput, right: EventInput): number {
  if (left.occurredAt === right.occurredAt) return left.tagSeq - right.tagSeq;
  return left.occurredAt < right.occurredAt ? -1 : 1;
}

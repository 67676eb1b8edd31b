import { createAction } from '@reduxjs/toolkit';

import {
  type EvaluatedEvent,
  evaluateEvent,
  getAnchorEvent,
  getEventPosition,
  type Position,
  summarizeEvents,
  type Tag,
} from '@haulfinch/data';
import type { EventBatch } from '@haulfinch/tag-client';

import {
  enqueueUpload,
  toUploadTarget,
} from '@app/features/uploads/enqueueUpload';
import type { AppThunk } from '@app/redux/types';

/** `tag` is the tag as it was before these events. */
export const violationsSaved = createAction<{
  tag: Tag;
  violations: EvaluatedEvent[];
}>('readOut/violationsSaved');

/** Positions, evaluates and queues a batch. Resolves once it is on disk. */
export function saveEventBatch(
  tag: Tag,
  batch: EventBatch,
  phonePosition: Position | null,
): AppThunk<Promise<EvaluatedEvent[]>> {
  return async dispatch => {
    const nowMs = Date.now();
    const context = { tag, sequenceEpoch: batch.sequenceEpoch, nowMs };
    const events = batch.events.map(event => {
      const position = getEventPosition(event.occurredAt, phonePosition, nowMs);
      return evaluateEvent({ ...event, ...position }, context);
    });

    const summary = summarizeEvents(events);
    if (!summary) return [];
    await dispatch(
      enqueueUpload(
        {
          kind: 'events',
          tag: toUploadTarget(tag),
          eventCount: events.length,
          summary,
        },
        { events, anchorEvent: getAnchorEvent(tag, batch) },
      ),
    );
    const violations = events.filter(event => event.isViolation);
    if (violations.length > 0) dispatch(violationsSaved({ tag, violations }));
    return events;
  };
}

import {
  computeCondition,
  pickConditionEvent,
  type Tag,
} from '@haulfinch/data';

import type { ConditionChange } from '../../timeline/recordChanges';
import type { BatchEvent } from './types';

/**
 * Replays `insertedEvents` in time order, so that the timeline shows the same
 * changes however the events were split into batches.
 */
export function findConditionChanges(
  previousTag: Tag,
  updatedTag: Tag,
  insertedEvents: readonly BatchEvent[],
): ConditionChange[] {
  const changes: ConditionChange[] = [];
  let { condition: previousCondition, conditionEvent } = previousTag;

  for (const event of insertedEvents) {
    // Events only worsen a condition, so it cannot leave its final value.
    if (previousCondition === updatedTag.condition) break;
    conditionEvent = pickConditionEvent(conditionEvent, event);
    const condition = computeCondition({ ...updatedTag, conditionEvent });
    if (condition === previousCondition) continue;
    changes.push({ previousCondition, condition, cause: event });
    previousCondition = condition;
  }
  return changes;
}

import {
  applySighting,
  clampToPresent,
  type SightingBatch,
  type SightingBatchResponse,
  type Tag,
  type User,
} from '@haulfinch/data';

import type { Database } from '../../database/createDatabase';
import { lockTags } from '../tags/queries';
import {
  insertConditionChanges,
  type TagConditionChange,
} from '../timeline/recordChanges';
import { insertFixes } from './insertFixes';
import { saveSightedTags } from './saveSightedTags';

/** Runs at most four statements, whatever the number of tags. */
export function storeSightings(
  database: Database,
  user: User,
  batch: SightingBatch,
): Promise<SightingBatchResponse> {
  const { id, position } = batch;
  const seenAt = clampToPresent(batch.seenAt, Date.now());
  const batteryPctByTagId = new Map(
    batch.sightings.map(({ tagId, batteryPct }) => [tagId, batteryPct]),
  );

  return database.transaction().execute(async transaction => {
    const tagIds = [...batteryPctByTagId.keys()];
    const previousTags = await lockTags(transaction, user.orgId, tagIds);
    const tags: Tag[] = [];
    const unknownTagIds: string[] = [];
    const conditionChanges: TagConditionChange[] = [];
    for (const [tagId, batteryPct] of batteryPctByTagId) {
      const previousTag = previousTags.get(tagId);
      if (!previousTag) {
        unknownTagIds.push(tagId);
        continue;
      }
      const tag = applySighting(previousTag, { seenAt, position }, batteryPct);
      tags.push(tag);
      if (tag.condition === previousTag.condition) continue;
      conditionChanges.push({
        tagId,
        previousCondition: previousTag.condition,
        condition: tag.condition,
        cause: { occurredAt: seenAt },
      });
    }

    const fixes = position
      ? tags.map(tag => ({
          ...position,
          id,
          tagId: tag.id,
          recordedAt: seenAt,
        }))
      : [];
    const insertedFixes = await insertFixes(transaction, user, fixes);
    await insertConditionChanges(transaction, user.orgId, conditionChanges);
    await saveSightedTags(transaction, user.orgId, tags);
    return { insertedFixCount: insertedFixes.length, unknownTagIds };
  });
}

import { v7 as createId } from 'uuid';

import {
  type Condition,
  pickConfiguration,
  type Tag,
  type Timestamp,
  type User,
} from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';

export interface ChangeCause {
  /** Absent for a cause without a timeline entry, such as a low battery. */
  id?: string;
  occurredAt: Timestamp;
}

export interface ConditionChange {
  previousCondition: Condition;
  condition: Condition;
  cause: ChangeCause;
}

export interface TagConditionChange extends ConditionChange {
  tagId: string;
}

export function recordConditionChanges(
  transaction: Queryable,
  tag: Tag,
  changes: readonly ConditionChange[],
): Promise<void> {
  const tagChanges = changes.map(change => ({ ...change, tagId: tag.id }));
  return insertConditionChanges(transaction, tag.orgId, tagChanges);
}

export async function insertConditionChanges(
  transaction: Queryable,
  orgId: string,
  changes: readonly TagConditionChange[],
): Promise<void> {
  if (changes.length === 0) return;
  const rows = changes.map(({ tagId, previousCondition, condition, cause }) => {
    const id = createId();
    return {
      id,
      orgId,
      tagId,
      causeId: cause.id ?? id,
      previousCondition,
      condition,
      occurredAt: cause.occurredAt,
    };
  });
  await transaction.insertInto('conditionChanges').values(rows).execute();
}

/** `previousTag` is null for the set-up. */
export function recordConfigurationChange(
  transaction: Queryable,
  { previousTag, tag, user }: { previousTag: Tag | null; tag: Tag; user: User },
): Promise<ChangeCause> {
  return transaction
    .insertInto('configurationChanges')
    .values({
      id: createId(),
      orgId: tag.orgId,
      tagId: tag.id,
      previousConfiguration: previousTag && pickConfiguration(previousTag),
      configuration: pickConfiguration(tag),
      changedByEmail: user.email,
      occurredAt: tag.configuredAt,
    })
    .returning(['id', 'occurredAt'])
    .executeTakeFirstOrThrow();
}

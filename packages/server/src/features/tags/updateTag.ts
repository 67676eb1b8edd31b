import {
  applyTagUpdate,
  clampToPresent,
  isSameConfiguration,
  type Tag,
  type UpdateTagBody,
  type User,
} from '@haulfinch/data';

import type { Database } from '../../database/createDatabase';
import { resolveProfileId } from '../templates/queries';
import {
  type ChangeCause,
  recordConditionChanges,
  recordConfigurationChange,
} from '../timeline/recordChanges';
import { lockTag, saveTag } from './queries';

export function updateTag(
  database: Database,
  user: User,
  tagId: string,
  body: UpdateTagBody,
): Promise<Tag> {
  return database.transaction().execute(async transaction => {
    const profileId = await resolveProfileId(
      transaction,
      user.orgId,
      body.profileId,
    );
    const previousTag = await lockTag(transaction, user.orgId, tagId);
    const nowMs = Date.now();
    const tag = applyTagUpdate(previousTag, { ...body, profileId }, nowMs);

    let cause: ChangeCause = {
      occurredAt: clampToPresent(body.lastReadAt ?? body.lastSeenAt, nowMs),
    };
    if (!isSameConfiguration(previousTag, tag)) {
      cause = await recordConfigurationChange(transaction, {
        previousTag,
        tag,
        user,
      });
    }
    if (tag.condition !== previousTag.condition) {
      await recordConditionChanges(transaction, tag, [
        {
          previousCondition: previousTag.condition,
          condition: tag.condition,
          cause,
        },
      ]);
    }
    return saveTag(transaction, tag);
  });
}

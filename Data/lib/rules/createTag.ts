import type { CreateTagBody } from '../contracts/tags';
import type { Tag } from '../schemas/tag';
import type { User } from '../schemas/user';
import { toTimestamp } from '../time';
import { clampToPresent } from './clock';

/** The record of a tag that `user` has just set up. */
export function createTag(
  body: CreateTagBody & { id: string },
  user: Pick<User, 'id' | 'orgId'>,
  nowMs: number,
): Tag {
  const configuredAt = clampToPresent(body.configuredAt, nowMs);
  return {
    ...body,
    orgId: user.orgId,
    profileId: body.profileId ?? null,
    configuredAt,
    calibration: null,
    condition: 'unknown',
    conditionEvent: null,
    lastReadAt: null,
    lastSeenAt: configuredAt,
    lastBatteryAt: configuredAt,
    lastLat: null,
    lastLng: null,
    lastPositionAt: null,
    sequenceEpoch: 0,
    setupTagSeq: body.setupTagSeq ?? null,
    storedSeqRanges: [],
    highestSeqOccurredAt: null,
    dueAt: null,
    deliveredAt: null,
    removedAt: null,
    createdBy: user.id,
    createdAt: toTimestamp(nowMs),
    revision: 0,
  };
}

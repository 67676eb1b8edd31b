import { isTagDelayed, type Tag } from '@haulfinch/data';
import type { Advertisement } from '@haulfinch/tag-client';

import {
  getRegisteredStatus,
  type TagListItem,
} from '@app/features/tags/list/tagListItem';
import { formatAge } from '@app/utils/timeText';

export interface RegisteredTagItem extends TagListItem {
  tagId: string;
  note: string;
}

export function toRegisteredTagItem(
  tag: Tag,
  advertisement: Advertisement | undefined,
  nowMs: number,
): RegisteredTagItem {
  return {
    ...getRegisteredStatus(tag, advertisement, nowMs),
    deviceId: tag.deviceId,
    tagId: tag.id,
    title: tag.name,
    model: tag.model,
    batteryPct: tag.batteryPct,
    profileId: tag.profileId,
    isDelayed: isTagDelayed(tag, nowMs),
    note: tag.removedAt
      ? `removed ${formatAge(tag.removedAt, nowMs)}`
      : `seen ${formatAge(tag.lastSeenAt, nowMs)}`,
  };
}

import type { Condition, Tag } from '@haulfinch/data';
import type { Advertisement } from '@haulfinch/tag-client';

import {
  CONDITION_DISPLAY,
  describeReadAge,
  getDisplayedCondition,
  type StatusDisplay,
} from '../conditionDisplay';

/** `unidentified`: the tag list has not loaded, so the tag may be registered. */
export type TagStatus = Condition | 'new' | 'unidentified';

export const STATUS_DISPLAY: Record<TagStatus, StatusDisplay> = {
  ...CONDITION_DISPLAY,
  new: { label: 'New', icon: 'tag-plus', tone: 'primary' },
  unidentified: { label: 'Not identified', icon: 'tag-search', tone: 'muted' },
};

/** One row of a tag list. Every field is a primitive, so rows compare cheaply. */
export interface TagListItem {
  deviceId: string;
  /** Null when the tag is not registered. */
  tagId: string | null;
  /** The name, or the `deviceId` of a tag without one. */
  title: string;
  model: string;
  status: TagStatus;
  /** Follows the status: "read 2 h ago". */
  statusDetail: string;
  batteryPct: number;
  profileId: string | null;
  isDelayed: boolean;
}

export type TagItemStatus = Pick<TagListItem, 'status' | 'statusDetail'>;

export function getRegisteredStatus(
  tag: Tag,
  advertisement: Advertisement | undefined,
  nowMs: number,
): TagItemStatus {
  const status = getDisplayedCondition(tag, advertisement);
  if (advertisement?.isUnconfigured) {
    return {
      status: status === 'violation' ? status : 'warning',
      statusDetail: 'lost its settings',
    };
  }
  const isUnread = status !== tag.condition;
  return {
    status,
    statusDetail: isUnread ? 'not read yet' : describeReadAge(tag, nowMs),
  };
}

import type { Condition } from '@haulfinch/data';

import { CONDITION_DISPLAY, type StatusDisplay } from '../conditionDisplay';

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
}

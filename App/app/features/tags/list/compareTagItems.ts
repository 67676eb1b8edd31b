import { weakMapMemoize } from '@reduxjs/toolkit';

import { foldText } from '@app/utils/foldText';

import type { TagListItem, TagStatus } from './tagListItem';

const STATUS_RANKS: Record<TagStatus, number> = {
  violation: 0,
  warning: 1,
  new: 2,
  unknown: 3,
  ok: 4,
  unidentified: 5,
};

// Pads numbers so that "Pallet 9" precedes "Pallet 10". Intl.Collator would do
// that too, but on Android each of its comparisons is a call into Java.
const getSortKey = weakMapMemoize((title: string) =>
  foldText(title).replace(/\d+/g, digits => digits.padStart(12, '0')),
);

/** Orders the tags that need attention first. */
export function compareStatuses(left: TagListItem, right: TagListItem): number {
  return getRank(left) - getRank(right);
}

/** A delay needs as much attention as a warning. */
function getRank({ status, isDelayed }: TagListItem): number {
  const rank = STATUS_RANKS[status];
  return isDelayed ? Math.min(rank, STATUS_RANKS.warning) : rank;
}

export function compareTitles(left: TagListItem, right: TagListItem): number {
  const leftKey = getSortKey(left.title);
  const rightKey = getSortKey(right.title);
  return Number(leftKey > rightKey) - Number(leftKey < rightKey);
}

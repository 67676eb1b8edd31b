import { weakMapMemoize } from '@reduxjs/toolkit';

import { type Condition, isBatteryLow } from '@haulfinch/data';

import { foldText } from '@app/utils/foldText';

import type { TagListItem } from './tagListItem';

/** Fewer digits occur in most device IDs, and would hide "Pallet 7" among them. */
const MIN_DEVICE_ID_SEARCH_LENGTH = 3;

const foldTitle = weakMapMemoize(foldText);

/** A row must match every criterion, and any value of a criterion's list. */
export interface TagFilter {
  searchText: string;
  conditions: Condition[];
  registrations: ('registered' | 'new')[];
  models: string[];
  /** Null stands for custom thresholds. */
  profileIds: (string | null)[];
  requiresLowBattery: boolean;
}

export const EMPTY_TAG_FILTER: TagFilter = {
  searchText: '',
  conditions: [],
  registrations: [],
  models: [],
  profileIds: [],
  requiresLowBattery: false,
};

/** Counts the selected values. The search text is not one of them. */
export function countActiveFilters(filter: TagFilter): number {
  const { conditions, registrations, models, profileIds } = filter;
  const values = [...conditions, ...registrations, ...models, ...profileIds];
  return values.length + Number(filter.requiresLowBattery);
}

export function filterTagItems<Item extends TagListItem>(
  items: readonly Item[],
  filter: TagFilter,
): Item[] {
  const matchesSearch = createSearchMatcher(filter.searchText);
  return items.filter(
    item => matchesCriteria(item, filter) && matchesSearch(item),
  );
}

function matchesCriteria(item: TagListItem, filter: TagFilter): boolean {
  const isRegistered = item.tagId !== null;
  return (
    allowsValue(filter.conditions, item.status) &&
    allowsValue(
      filter.registrations,
      isRegistered ? 'registered' : item.status,
    ) &&
    allowsValue(filter.models, item.model) &&
    allowsValue(filter.profileIds, isRegistered ? item.profileId : undefined) &&
    (!filter.requiresLowBattery || isBatteryLow(item.batteryPct))
  );
}

function allowsValue(selectedValues: readonly unknown[], value: unknown) {
  return selectedValues.length === 0 || selectedValues.includes(value);
}

/** Matches a name that has every word of `searchText`, or a part of a `deviceId`. */
function createSearchMatcher(searchText: string) {
  const words = foldText(searchText).split(/\s+/).filter(Boolean);
  // Labels print a device ID with separators, as in "A4:C1:38".
  const hexDigits = searchText.replace(/[\s:-]/g, '').toUpperCase();
  return ({ title, deviceId }: TagListItem) =>
    words.every(word => foldTitle(title).includes(word)) ||
    (hexDigits.length >= MIN_DEVICE_ID_SEARCH_LENGTH &&
      deviceId.includes(hexDigits));
}

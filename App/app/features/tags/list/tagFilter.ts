import { weakMapMemoize } from '@reduxjs/toolkit';

import { type Condition, isBatteryLow } from '@haulfinch/data';

import { foldText } from '@app/utils/foldText';

import type { TagListItem } from './tagListItem';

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
  requiresDelay: boolean;
}

export const EMPTY_TAG_FILTER: TagFilter = {
  searchText: '',
  conditions: [],
  registrations: [],
  models: [],
  profileIds: [],
  requiresLowBattery: false,
  requiresDelay: false,
};

/** Counts the selected values. The search text is not one of them. */
export function countActiveFilters(filter: TagFilter): number {
  const { conditions, registrations, models, profileIds } = filter;
  const values = [...conditions, ...registrations, ...models, ...profileIds];
  return (
    values.length +
    Number(filter.requiresLowBattery) +
    Number(filter.requiresDelay)
  );
}

export function filterTagItems<Item extends TagListItem>(
  items: readonly Item[],
  filter: TagFilter,
): Item[] {
  return searchItems(items, filter.searchText).filter(item =>
    matchesCriteria(item, filter),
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
    (!filter.requiresDelay || item.isDelayed) &&
    (!filter.requiresLowBattery || isBatteryLow(item.batteryPct))
  );
}

function allowsValue(selectedValues: readonly unknown[], value: unknown) {
  return selectedValues.length === 0 || selectedValues.includes(value);
}

/** Device IDs share digits, so they are searched only when no name matches. */
function searchItems<Item extends TagListItem>(
  items: readonly Item[],
  searchText: string,
): Item[] {
  const words = foldText(searchText).split(/\s+/).filter(Boolean);
  const nameMatches = items.filter(({ tagId, title }) =>
    words.every(word => tagId !== null && foldTitle(title).includes(word)),
  );
  // Labels print a device ID with separators, as in "A4:C1:38".
  const hexDigits = searchText.replace(/[\s:-]/g, '').toUpperCase();
  if (nameMatches.length > 0 || hexDigits === '') return nameMatches;
  return items.filter(({ deviceId }) => deviceId.includes(hexDigits));
}

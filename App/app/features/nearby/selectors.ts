import { createSelector } from '@reduxjs/toolkit';

import { isTagDelayed } from '@haulfinch/data';
import type { Sighting } from '@haulfinch/tag-client';

import { isSightingStale } from '@app/features/scanning/isSightingStale';
import { selectCycleAtMs, selectSightings } from '@app/features/scanning/slice';
import { filterTagItems } from '@app/features/tags/list/tagFilter';
import {
  getRegisteredStatus,
  type TagItemStatus,
  type TagListItem,
} from '@app/features/tags/list/tagListItem';
import { selectTagsByDeviceId } from '@app/features/tags/selectors';
import { selectIsTagListLoaded } from '@app/features/tags/slice';

import { getSignalLevel } from './signalLevel';
import { selectNearbyFilter, selectOrderedDeviceIds } from './slice';

export interface NearbyItem extends TagListItem {
  signalLevel: number;
  /** The tag has not advertised for 60 s. */
  isStale: boolean;
}

export const selectNearbyItemsByDeviceId = createSelector(
  [
    selectSightings,
    selectTagsByDeviceId,
    selectIsTagListLoaded,
    selectCycleAtMs,
  ],
  (sightings, tags, isListLoaded, nowMs): ReadonlyMap<string, NearbyItem> => {
    const items = new Map<string, NearbyItem>();
    for (const sighting of sightings) {
      const { deviceId } = sighting;
      const tag = tags.get(deviceId);
      const { status, statusDetail } = tag
        ? getRegisteredStatus(tag, sighting, nowMs)
        : getUnregisteredStatus(sighting, isListLoaded);
      items.set(deviceId, {
        deviceId,
        tagId: tag?.id ?? null,
        title: tag?.name ?? deviceId,
        model: tag?.model ?? sighting.model,
        status,
        statusDetail,
        batteryPct: sighting.batteryPct,
        profileId: tag?.profileId ?? null,
        isDelayed: tag !== undefined && isTagDelayed(tag, nowMs),
        signalLevel: getSignalLevel(sighting.rssiDbm),
        isStale: isSightingStale(sighting, nowMs),
      });
    }
    return items;
  },
);

function getUnregisteredStatus(
  sighting: Sighting,
  isListLoaded: boolean,
): TagItemStatus {
  // A colleague can have registered the tag since this phone was last online.
  if (sighting.hasViolation)
    return {
      status: 'violation',
      statusDetail: isListLoaded
        ? 'not in your tag list, tap to set up'
        : 'not in your tag list',
    };
  return isListLoaded || sighting.isUnconfigured
    ? { status: 'new', statusDetail: 'tap to set up' }
    : { status: 'unidentified', statusDetail: '' };
}

export const selectUnfilteredNearbyRows = createSelector(
  [selectOrderedDeviceIds, selectNearbyItemsByDeviceId],
  (deviceIds, items) =>
    deviceIds
      .map(deviceId => items.get(deviceId))
      .filter(item => item !== undefined),
);

export const selectNearbyRows = createSelector(
  [selectUnfilteredNearbyRows, selectNearbyFilter],
  (rows, filter) => filterTagItems(rows, filter),
);

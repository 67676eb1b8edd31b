import { useMemo } from 'react';

import { selectSightingsByDeviceId } from '@app/features/scanning/selectors';
import {
  compareStatuses,
  compareTitles,
} from '@app/features/tags/list/compareTagItems';
import type { TagFilterProps } from '@app/features/tags/list/TagFilterBar';
import { selectTagsByDeviceId } from '@app/features/tags/selectors';
import { useCurrentTimeMs } from '@app/hooks/useCurrentTimeMs';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { allTagsFilterChanged, selectAllTagsFilter } from '../slice';
import { toRegisteredTagItem } from '../toRegisteredTagItem';

export function useAllTagsFilter() {
  const dispatch = useAppDispatch();
  const tags = useAppSelector(selectTagsByDeviceId);
  const sightings = useAppSelector(selectSightingsByDeviceId);
  const nowMs = useCurrentTimeMs();
  const items = useMemo(
    () =>
      Array.from(tags.values(), tag =>
        toRegisteredTagItem(tag, sightings.get(tag.deviceId), nowMs),
      ).sort(
        (left, right) =>
          compareStatuses(left, right) || compareTitles(left, right),
      ),
    [tags, sightings, nowMs],
  );

  return {
    items,
    filter: useAppSelector(selectAllTagsFilter),
    onChange: changes => dispatch(allTagsFilterChanged(changes)),
  } satisfies TagFilterProps;
}

import type { TagFilterProps } from '@app/features/tags/list/TagFilterBar';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { selectUnfilteredNearbyRows } from '../selectors';
import { nearbyFilterChanged, selectNearbyFilter } from '../slice';

export function useNearbyFilter(): TagFilterProps {
  const dispatch = useAppDispatch();
  return {
    items: useAppSelector(selectUnfilteredNearbyRows),
    filter: useAppSelector(selectNearbyFilter),
    onChange: changes => dispatch(nearbyFilterChanged(changes)),
  };
}

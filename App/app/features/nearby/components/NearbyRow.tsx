import { memo } from 'react';

import { TagRow } from '@app/features/tags/list/TagRow';
import { useAppNavigation } from '@app/hooks/useAppNavigation';

import type { NearbyItem } from '../selectors';
import { SignalBars } from './SignalBars';

/** Takes the item's fields as props, so it renders only when one changes. */
export const NearbyRow = memo(function NearbyRow(item: NearbyItem) {
  const navigation = useAppNavigation();
  const { deviceId, tagId, isStale } = item;
  const registeredId = tagId ? deviceId : undefined;

  function openTag() {
    if (tagId) navigation.navigate('TagDetail', { tagId });
    else navigation.navigate('Setup', { deviceId });
  }

  return (
    <TagRow
      item={item}
      note={isStale ? 'out of range' : registeredId}
      isGreyedOut={isStale}
      indicator={<SignalBars level={isStale ? 0 : item.signalLevel} />}
      onPress={openTag}
    />
  );
});

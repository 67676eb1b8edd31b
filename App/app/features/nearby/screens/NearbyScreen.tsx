import type { Sighting } from '@haulfinch/tag-client';

import { Badge } from '@app/components/Badge';
import { EmptyState } from '@app/components/EmptyState';
import { ListRow } from '@app/components/ListRow';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScreenList } from '@app/components/ScreenList';
import { selectSightings } from '@app/features/scanning/slice';
import {
  CONDITION_DISPLAY,
  getDisplayedCondition,
  type StatusDisplay,
} from '@app/features/tags/conditionDisplay';
import { selectTagsByDeviceId } from '@app/features/tags/selectors';
import { selectIsTagListLoaded } from '@app/features/tags/slice';
import { useAppNavigation } from '@app/hooks/useAppNavigation';
import { useAppSelector } from '@app/redux/hooks';

const NEW_TAG_DISPLAY: StatusDisplay = {
  label: 'New',
  icon: 'tag-plus',
  tone: 'primary',
};

export function NearbyScreen() {
  const navigation = useAppNavigation();
  const sightings = useAppSelector(selectSightings);
  const tags = useAppSelector(selectTagsByDeviceId);
  const isListLoaded = useAppSelector(selectIsTagListLoaded);

  function renderRow(advertisement: Sighting) {
    const { deviceId, model, batteryPct } = advertisement;
    const tag = tags.get(deviceId);
    const unregisteredDisplay = isListLoaded
      ? NEW_TAG_DISPLAY
      : CONDITION_DISPLAY.unknown;
    const { label, icon, tone } = tag
      ? CONDITION_DISPLAY[getDisplayedCondition(tag, advertisement)]
      : unregisteredDisplay;
    return (
      <ListRow
        icon={icon}
        iconTone={tone}
        title={tag?.name ?? deviceId}
        subtitle={`${model} · battery ${batteryPct} %`}
        accessory={<Badge label={label} tone={tone} />}
        onPress={() =>
          tag
            ? navigation.navigate('TagDetail', { tagId: tag.id })
            : navigation.navigate('Setup', { advertisement })
        }
      />
    );
  }

  return (
    <ScreenLayout>
      <ScreenList
        items={sightings}
        getKey={sighting => sighting.deviceId}
        renderRow={renderRow}
        emptyState={
          <EmptyState
            icon="access-point"
            title="No tags in range – move within 30 m."
          />
        }
      />
    </ScreenLayout>
  );
}

import { Notice } from '@app/components/Notice';
import { selectPermissionGrants } from '@app/features/permissions/slice';
import {
  batteryNoticeDismissed,
  selectIsBatteryNoticeDismissed,
} from '@app/features/scanning/slice';
import { TagListErrorNotice } from '@app/features/tags/list/TagListErrorNotice';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { useServices } from '@app/services/ServicesContext';

export function NearbyNotices() {
  const dispatch = useAppDispatch();
  const { device, systemSettings } = useServices();
  const grants = useAppSelector(selectPermissionGrants);
  const isBatteryNoticeDismissed = useAppSelector(
    selectIsBatteryNoticeDismissed,
  );

  return (
    <>
      {!isBatteryNoticeDismissed && (
        <Notice
          tone="primary"
          icon="battery-clock-outline"
          message="Continuous scanning uses battery"
          detail="Scanning pauses when the app goes to the background."
          action={{
            label: 'Got it',
            onPress: () => dispatch(batteryNoticeDismissed()),
          }}
        />
      )}
      {grants && !(grants.hasLocation && grants.isLocationEnabled) && (
        <Notice
          tone="muted"
          icon="map-marker-off"
          message="Without location, positions are unknown"
          detail={
            device.os === 'ios' && !grants.isLocationEnabled
              ? 'The switch is under Settings > Privacy & Security > Location Services.'
              : undefined
          }
          action={{
            label: 'Turn on',
            onPress: () =>
              void systemSettings.openPage(
                grants.hasLocation ? 'location' : 'app',
              ),
          }}
        />
      )}
      <TagListErrorNotice />
    </>
  );
}

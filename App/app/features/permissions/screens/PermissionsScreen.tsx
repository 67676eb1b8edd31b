import { useState } from 'react';

import { ActionButton } from '@app/components/ActionButton';
import { Badge } from '@app/components/Badge';
import { IntroLayout } from '@app/components/IntroLayout';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { useServices } from '@app/services/ServicesContext';

import { isLocationRequiredToScan } from '../platformPermissions';
import { selectHasRequestedBefore, selectPermissionGrants } from '../slice';
import { requestPermissions } from '../thunks';

const ALLOWED_BADGE = <Badge label="Allowed" tone="ok" />;

/** The gate: explains each permission before the system asks for it. */
export function PermissionsScreen() {
  const dispatch = useAppDispatch();
  const { device, systemSettings } = useServices();
  const grants = useAppSelector(selectPermissionGrants);
  const hasRequestedBefore = useAppSelector(selectHasRequestedBefore);
  const [isRequesting, setIsRequesting] = useState(false);

  const locationReason = isLocationRequiredToScan(device)
    ? 'This version of Android needs it to find tags. It also shows managers where a load is.'
    : 'Shows managers where a load is. Without it, positions are unknown.';

  const footer = (
    <>
      <ActionButton
        label="Continue"
        isBusy={isRequesting}
        onPress={() => {
          setIsRequesting(true);
          void dispatch(requestPermissions());
        }}
      />
      {/* The system stops prompting for a permission that was refused. */}
      {hasRequestedBefore && (
        <ActionButton
          variant="text"
          label="Open settings"
          onPress={() => systemSettings.openPage('app')}
        />
      )}
    </>
  );

  return (
    <IntroLayout
      title="Allow access"
      message="Your phone will ask you about each of these."
      footer={footer}
    >
      <ListSection footer="Haulfinch uses Bluetooth and location only while it is open.">
        <ListRow
          icon="bluetooth"
          title="Bluetooth"
          subtitle="Finds and reads the tags around you."
          accessory={grants?.hasBluetooth && ALLOWED_BADGE}
        />
        <ListRow
          icon="map-marker"
          title="Location"
          subtitle={locationReason}
          accessory={grants?.hasLocation && ALLOWED_BADGE}
        />
        <ListRow
          icon="bell"
          title="Notifications"
          subtitle="Tells you at once when a load is outside its limits."
          accessory={grants?.notificationStatus === 'enabled' && ALLOWED_BADGE}
        />
      </ListSection>
    </IntroLayout>
  );
}

import { StyleSheet, View } from 'react-native';

import { type Action, ActionButton } from '@app/components/ActionButton';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { selectIsManager } from '@app/features/auth/slice';
import { selectPermissionGrants } from '@app/features/permissions/slice';
import { enableNotifications } from '@app/features/permissions/thunks';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { useServices } from '@app/services/ServicesContext';

import { connectPushDevice } from '../pushListeners';
import { selectShouldReceiveAlerts } from '../selectors';
import { selectIsPushConnected } from '../slice';
import { TestNotificationRow } from './TestNotificationRow';

const BACKGROUND_NOTES = {
  android:
    'Haulfinch stays connected in the background. After a restart of the phone, that can take 15 minutes or more; e-mail covers the gap.',
  ios: 'Alerts arrive at once only while Haulfinch is open. In the background, iOS decides when they arrive, and after you quit the app they do not arrive at all. Rely on the e-mail then.',
};

/** Whether alerts can reach this phone, with a button for each obstacle. */
export function ReadinessSection() {
  const dispatch = useAppDispatch();
  const { device, systemSettings } = useServices();
  const grants = useAppSelector(selectPermissionGrants);
  const isManager = useAppSelector(selectIsManager);
  const shouldReceiveAlerts = useAppSelector(selectShouldReceiveAlerts);
  const isConnected = useAppSelector(selectIsPushConnected);
  const isPermitted = grants?.notificationStatus !== 'permissionDenied';
  const isAndroid = device.os === 'android';

  return (
    <ListSection
      header="Can alerts reach this phone?"
      footer={isManager ? BACKGROUND_NOTES[device.os] : undefined}
    >
      <CheckRow
        isPassed={isPermitted}
        passedText="Notifications are allowed"
        failedText="Notifications are not allowed"
        action={{
          label: 'Allow',
          onPress: () => void dispatch(enableNotifications()),
        }}
      />
      {isAndroid && isPermitted && (
        <CheckRow
          isPassed={grants?.notificationStatus === 'enabled'}
          passedText="Cargo alerts are on"
          failedText="Cargo alerts are blocked"
          action={{
            label: 'Turn on',
            onPress: () => void systemSettings.openPage('alertChannel'),
          }}
        />
      )}
      {grants?.notificationStatus === 'enabled' && (
        <CheckRow
          isPassed={!grants.isNotificationMuted}
          passedText="Alerts may play a sound"
          failedText="Alerts are set to silent"
          action={{
            label: 'Change',
            onPress: () => void systemSettings.openPage('alertChannel'),
          }}
        />
      )}
      {isAndroid && isManager && (
        <CheckRow
          isPassed={!grants?.isBatteryOptimized}
          passedText="Battery optimisation is off"
          failedText="Battery optimisation is on"
          hint="It can delay alerts. Pick Haulfinch in the list."
          action={{
            label: 'Turn off',
            onPress: () => void systemSettings.openPage('batteryOptimization'),
          }}
        />
      )}
      {shouldReceiveAlerts && (
        <CheckRow
          isPassed={isConnected}
          passedText="Connected to the server"
          failedText="Not connected to the server"
          action={{
            label: 'Retry',
            onPress: () => dispatch(connectPushDevice()),
          }}
        />
      )}
      {shouldReceiveAlerts && <TestNotificationRow />}
    </ListSection>
  );
}

interface CheckRowProps {
  isPassed: boolean;
  passedText: string;
  failedText: string;
  hint?: string;
  action: Action;
}

function CheckRow({
  isPassed,
  passedText,
  failedText,
  hint,
  action,
}: CheckRowProps) {
  if (isPassed)
    return <ListRow icon="check-bold" iconTone="ok" title={passedText} />;
  return (
    <ListRow icon="alert" iconTone="warning" title={failedText} subtitle={hint}>
      <View style={styles.action}>
        <ActionButton variant="tonal" {...action} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-start', paddingTop: 6 },
});

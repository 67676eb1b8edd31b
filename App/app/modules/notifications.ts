import { Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  IOSNotificationSetting,
} from 'react-native-notify-kit';

import type { Notifications } from '@app/services/types';

import { buildNotification } from './buildNotification';
import { ALERT_CHANNEL } from './notificationOptions';
import { observePresses } from './notificationPresses';

/** Android silently drops an app's notifications beyond 25 or 50, by version. */
const MAX_DISPLAYED_ALERT_COUNT = 20;

export function createNotifications(): Notifications {
  return {
    async requestPermission() {
      await notifee.requestPermission();
    },

    async getStatus() {
      if (!(await isAuthorized())) return 'permissionDenied';
      const isBlocked = await notifee.isChannelBlocked(ALERT_CHANNEL.id);
      return isBlocked ? 'channelBlocked' : 'enabled';
    },

    async isMuted() {
      if (Platform.OS === 'ios') {
        const { ios } = await notifee.getNotificationSettings();
        return ios.sound === IOSNotificationSetting.DISABLED;
      }
      const channel = await notifee.getChannel(ALERT_CHANNEL.id);
      return (
        (channel?.importance ?? AndroidImportance.HIGH) <
        AndroidImportance.DEFAULT
      );
    },

    async display(content) {
      // Without the permission, the library rejects on Android 13+.
      if (!(await isAuthorized())) return;
      // A no-op on iOS. An existing channel keeps the user's settings.
      await notifee.createChannel(ALERT_CHANNEL);
      await cancelOldestAlerts(content.id);
      await notifee.displayNotification(buildNotification(content));
    },

    cancel: id => notifee.cancelDisplayedNotification(id),

    // Android exempts a foreground service's notification.
    cancelAll: () => notifee.cancelDisplayedNotifications(),

    onPress: observePresses(),
  };
}

async function cancelOldestAlerts(newId: string): Promise<void> {
  const displayedNotifications = await notifee.getDisplayedNotifications();
  const oldestAlerts = displayedNotifications
    .filter(
      ({ id, notification }) =>
        id !== newId && notification.android?.channelId === ALERT_CHANNEL.id,
    )
    .sort((left, right) => Number(right.date) - Number(left.date))
    .slice(MAX_DISPLAYED_ALERT_COUNT - 1);
  for (const { id } of oldestAlerts) {
    if (id) await notifee.cancelDisplayedNotification(id);
  }
}

async function isAuthorized(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL
  );
}

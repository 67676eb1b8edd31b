import notifee, { AuthorizationStatus } from 'react-native-notify-kit';

import type { Notifications } from '@app/services/types';

import { buildNotification } from './buildNotification';
import { ALERT_CHANNEL } from './notificationOptions';
import { observePresses } from './notificationPresses';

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

    async display(content) {
      // Without the permission, the library rejects on Android 13+.
      if (!(await isAuthorized())) return;
      // A no-op on iOS. An existing channel keeps the user's settings.
      await notifee.createChannel(ALERT_CHANNEL);
      await notifee.displayNotification(buildNotification(content));
    },

    cancel: id => notifee.cancelDisplayedNotification(id),

    // Android exempts a foreground service's notification.
    cancelAll: () => notifee.cancelDisplayedNotifications(),

    onPress: observePresses(),
  };
}

async function isAuthorized(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL
  );
}

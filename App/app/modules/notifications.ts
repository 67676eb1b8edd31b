import { Platform } from 'react-native';
import notifee, {
  type AndroidChannel,
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Notification,
  type NotificationAndroid,
} from 'react-native-notify-kit';

import type { NotificationContent, Notifications } from '@app/services/types';

const ALERT_CHANNEL: AndroidChannel = {
  id: 'alerts',
  name: 'Cargo alerts',
  description: 'A tag reported a reading outside its limits.',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

// Mirrors NotificationCompat's setSilent(): a group member that leaves alerting
// to a summary that does not exist. `onlyAlertOnce` would sound whenever the
// notification is not in the tray already.
const ANDROID_SILENT_OPTIONS: NotificationAndroid = {
  groupId: 'silent',
  groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
};

export const notifications: Notifications = {
  async requestPermission() {
    await notifee.requestPermission();
  },

  async canDisplay() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    const isAuthorized =
      authorizationStatus === AuthorizationStatus.AUTHORIZED ||
      authorizationStatus === AuthorizationStatus.PROVISIONAL;
    return isAuthorized && !(await notifee.isChannelBlocked(ALERT_CHANNEL.id));
  },

  async display(content) {
    if (Platform.OS === 'ios') {
      await notifee.displayNotification(buildIosNotification(content));
      return;
    }
    // Creating an existing channel keeps the user's settings for it.
    await notifee.createChannel(ALERT_CHANNEL);
    await notifee.displayNotification(buildAndroidNotification(content));
  },
};

function buildIosNotification(content: NotificationContent): Notification {
  return {
    id: content.id,
    title: content.title,
    body: content.body,
    ios: {
      ...(content.isAudible && { sound: 'default' }),
      ...(content.isUpdate && {
        interruptionLevel: 'passive',
        foregroundPresentationOptions: { banner: false, list: true },
      }),
    },
  };
}

function buildAndroidNotification(content: NotificationContent): Notification {
  const body = escapeHtml(content.body);
  return {
    id: content.id,
    title: escapeHtml(content.title),
    body,
    android: {
      channelId: ALERT_CHANNEL.id,
      // Android 7 has no channels, and reads these two from the notification.
      importance: ALERT_CHANNEL.importance,
      sound: ALERT_CHANNEL.sound,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      showTimestamp: true,
      ...(content.isAudible ? {} : ANDROID_SILENT_OPTIONS),
    },
  };
}

/** On Android the library parses the title and the body as HTML. */
function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

import { Platform } from 'react-native';
import {
  AndroidGroupAlertBehavior,
  AndroidStyle,
  type Notification,
  type NotificationAndroid,
  type NotificationIOS,
} from 'react-native-notify-kit';

import type { NotificationContent } from '@app/services/types';

import { ALERT_CHANNEL, ANDROID_ICON_OPTIONS } from './notificationOptions';
import { buildPressData } from './notificationPresses';

// Mirrors NotificationCompat's setSilent(): a group member that leaves alerting
// to a summary that does not exist. `onlyAlertOnce` would sound whenever the
// notification is not in the tray already.
const ANDROID_SILENT_OPTIONS: NotificationAndroid = {
  groupId: 'silent',
  groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
};

export function buildNotification(content: NotificationContent): Notification {
  const { id, title, body, payload } = content;
  return {
    id,
    data: payload === undefined ? {} : buildPressData(payload),
    ...(Platform.OS === 'ios'
      ? { title, body, ios: buildIosOptions(content) }
      : buildAndroidNotification(content)),
  };
}

function buildIosOptions(content: NotificationContent): NotificationIOS {
  // `timeSensitive` passes a Focus mode, given its entitlement.
  if (content.isAudible) {
    return { sound: 'default', interruptionLevel: 'timeSensitive' };
  }
  if (!content.isUpdate) return {};
  return {
    interruptionLevel: 'passive',
    foregroundPresentationOptions: { banner: false, list: true },
  };
}

function buildAndroidNotification(content: NotificationContent): Notification {
  const body = escapeHtml(content.body);
  return {
    title: escapeHtml(content.title),
    body,
    android: {
      channelId: ALERT_CHANNEL.id,
      ...ANDROID_ICON_OPTIONS,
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

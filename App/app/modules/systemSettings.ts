import { Linking, Platform } from 'react-native';
import notifee from 'react-native-notify-kit';

import type { SystemSettings } from '@app/services/types';

import { ALERT_CHANNEL } from './notificationOptions';

const ANDROID_INTENTS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
  batteryOptimization: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
};

export const systemSettings: SystemSettings = {
  openPage(page) {
    // iOS lets an app open only its own page.
    if (page === 'app' || Platform.OS === 'ios') return Linking.openSettings();
    if (page === 'notifications') return notifee.openNotificationSettings();
    if (page === 'alertChannel') return openAlertChannelSettings();
    return Linking.sendIntent(ANDROID_INTENTS[page]);
  },
};

async function openAlertChannelSettings(): Promise<void> {
  // The channel may not exist before the first alert.
  await notifee.createChannel(ALERT_CHANNEL);
  await notifee.openNotificationSettings(ALERT_CHANNEL.id);
}

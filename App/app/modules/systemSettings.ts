import { Linking, Platform } from 'react-native';

import type { SystemSettings } from '@app/services/types';

const ANDROID_INTENTS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export const systemSettings: SystemSettings = {
  openPage(page) {
    // iOS lets an app open only its own page.
    if (page === 'app' || Platform.OS === 'ios') return Linking.openSettings();
    return Linking.sendIntent(ANDROID_INTENTS[page]);
  },
};

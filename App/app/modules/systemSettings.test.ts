import { Linking, Platform } from 'react-native';
import notifee from 'react-native-notify-kit';

import { systemSettings } from './systemSettings';

jest.mock('react-native-notify-kit', () =>
  jest.requireActual('react-native-notify-kit/jest-mock'),
);

afterEach(() => jest.clearAllMocks());

test.each([
  ['bluetooth', 'android.settings.BLUETOOTH_SETTINGS'],
  ['location', 'android.settings.LOCATION_SOURCE_SETTINGS'],
  [
    'batteryOptimization',
    'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
  ],
])("opens Android's %s page with an intent", async (page, expectedIntent) => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await systemSettings.openPage(page);

  expect(Linking.sendIntent).toHaveBeenCalledWith(expectedIntent);
});

test.each([
  ['android', 'app'],
  ['ios', 'bluetooth'],
  ['ios', 'notifications'],
])("opens the app's own page on %s for %s", async (os, page) => {
  jest.replaceProperty(Platform, 'OS', os);

  await systemSettings.openPage(page);

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test("opens the app's notification settings on Android", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await systemSettings.openPage('notifications');

  expect(notifee.openNotificationSettings).toHaveBeenCalledWith();
});

test("opens the alert channel's settings on Android", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await systemSettings.openPage('alertChannel');

  expect(notifee.openNotificationSettings).toHaveBeenCalledWith('alerts');
});

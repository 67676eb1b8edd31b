import { Linking, Platform } from 'react-native';

import { systemSettings } from './systemSettings';

afterEach(() => jest.clearAllMocks());

test.each([
  ['bluetooth', 'android.settings.BLUETOOTH_SETTINGS'],
  ['location', 'android.settings.LOCATION_SOURCE_SETTINGS'],
])("opens Android's %s page with an intent", async (page, expectedIntent) => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await systemSettings.openPage(page);

  expect(Linking.sendIntent).toHaveBeenCalledWith(expectedIntent);
});

test.each([
  ['android', 'app'],
  ['ios', 'bluetooth'],
])("opens the app's own page on %s for %s", async (os, page) => {
  jest.replaceProperty(Platform, 'OS', os);

  await systemSettings.openPage(page);

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

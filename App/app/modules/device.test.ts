import { Platform } from 'react-native';

import { getDeviceDetails } from './device';

afterEach(() => jest.restoreAllMocks());

test('reports the API level on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);

  expect(getDeviceDetails()).toEqual({ os: 'android', androidApiLevel: 34 });
});

test('reports no API level on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(getDeviceDetails()).toEqual({ os: 'ios', androidApiLevel: null });
});

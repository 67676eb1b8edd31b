import { getAboutDetails } from './about';

jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.2',
  getBuildNumber: () => '34',
  getModel: () => 'Pixel 8',
  getSystemName: () => 'Android',
  getSystemVersion: () => '15',
}));

test('maps the app version and the device details', () => {
  expect(getAboutDetails()).toEqual({
    appVersion: '1.2',
    buildNumber: '34',
    deviceModel: 'Pixel 8',
    osDescription: 'Android 15',
  });
});

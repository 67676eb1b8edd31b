import Config from 'react-native-config';
import { getBundleId } from 'react-native-device-info';

import { getBuildSettings } from './buildSettings';

jest.mock('react-native-config', () => ({}));
jest.mock('react-native-device-info', () => ({
  getBundleId: jest.fn(() => 'com.haulfinch.app'),
}));

test('reads serverUrl from SERVER_URL', () => {
  Config.SERVER_URL = 'https://api.example.com';

  expect(getBuildSettings()).toMatchObject({
    serverUrl: 'https://api.example.com',
  });
});

test('returns an empty serverUrl when the build has none', () => {
  delete Config.SERVER_URL;

  expect(getBuildSettings()).toMatchObject({ serverUrl: '' });
});

test.each([
  ['com.haulfinch.app', false],
  ['com.haulfinch.app.dev', true],
])(
  'for the application id %s, allowsCleartext is %s',
  (bundleId, allowsCleartext) => {
    getBundleId.mockReturnValueOnce(bundleId);

    expect(getBuildSettings()).toMatchObject({ allowsCleartext });
  },
);

import Config from 'react-native-config';

import { getBuildSettings } from './buildSettings';

jest.mock('react-native-config', () => ({}));

test('reads serverUrl from SERVER_URL', () => {
  Config.SERVER_URL = 'https://api.example.com';

  expect(getBuildSettings()).toEqual({ serverUrl: 'https://api.example.com' });
});

test('returns an empty serverUrl when the build has none', () => {
  delete Config.SERVER_URL;

  expect(getBuildSettings()).toEqual({ serverUrl: '' });
});

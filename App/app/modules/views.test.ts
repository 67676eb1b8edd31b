import { Platform } from 'react-native';
import Config from 'react-native-config';

import { TrackDiagram } from '@app/components/TrackDiagram';

import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';
import { NativeTrackMap } from './NativeTrackMap';
import { getNativeViews } from './views';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-maps', () => ({}));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', undefined, TrackDiagram],
  ['android', '', TrackDiagram],
  ['android', 'maps-key', NativeTrackMap],
  ['ios', undefined, NativeTrackMap],
])('on %s with the Maps key %p, TrackMap is %p', (os, apiKey, expectedView) => {
  jest.replaceProperty(Platform, 'OS', os);
  Config.GOOGLE_MAPS_API_KEY = apiKey;

  expect(getNativeViews().TrackMap).toBe(expectedView);
});

test.each([
  ['android', AndroidDatePicker],
  ['ios', IosDatePicker],
])('on %s, DatePicker is %p', (os, expectedView) => {
  jest.replaceProperty(Platform, 'OS', os);

  expect(getNativeViews().DatePicker).toBe(expectedView);
});

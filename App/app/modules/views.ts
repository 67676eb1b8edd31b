import { Platform } from 'react-native';
import Config from 'react-native-config';

import { TrackDiagram } from '@app/components/TrackDiagram';
import type { NativeViews } from '@app/services/types';

import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';
import { NativeTrackMap } from './NativeTrackMap';

export function getNativeViews(): NativeViews {
  if (Platform.OS === 'ios') {
    return { TrackMap: NativeTrackMap, DatePicker: IosDatePicker };
  }
  return {
    // Google Maps crashes the app when it is mounted without an API key.
    TrackMap: Config.GOOGLE_MAPS_API_KEY ? NativeTrackMap : TrackDiagram,
    DatePicker: AndroidDatePicker,
  };
}

import { Platform } from 'react-native';

import type { DeviceDetails } from '@app/services/types';

export function getDeviceDetails(): DeviceDetails {
  if (Platform.OS === 'android') {
    return { os: 'android', androidApiLevel: Platform.Version };
  }
  return { os: 'ios', androidApiLevel: null };
}

import { BleManager } from 'react-native-ble-plx';

import type { BleCentral } from '@haulfinch/tag-client';

export function createBleCentral(): BleCentral {
  return new BleManager();
}

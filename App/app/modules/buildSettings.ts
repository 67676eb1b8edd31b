import Config from 'react-native-config';
import { getBundleId } from 'react-native-device-info';

import type { BuildSettings } from '@app/services/types';

/** The native build reads these values from `App/.env`. */
export function getBuildSettings(): BuildSettings {
  return {
    serverUrl: Config.SERVER_URL ?? '',
    allowsCleartext: getBundleId().endsWith('.dev'),
  };
}

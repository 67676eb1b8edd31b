import Config from 'react-native-config';

import type { BuildSettings } from '@app/services/types';

/** The native build reads these values from `App/.env`. */
export function getBuildSettings(): BuildSettings {
  return { serverUrl: Config.SERVER_URL ?? '' };
}

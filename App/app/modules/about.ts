import {
  getBuildNumber,
  getModel,
  getSystemName,
  getSystemVersion,
  getVersion,
} from 'react-native-device-info';

import type { AboutDetails } from '@app/services/types';

export function getAboutDetails(): AboutDetails {
  return {
    appVersion: getVersion(),
    buildNumber: getBuildNumber(),
    deviceModel: getModel(),
    osDescription: `${getSystemName()} ${getSystemVersion()}`,
  };
}

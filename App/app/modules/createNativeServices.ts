import type { AppServices } from '@app/services/types';

import { getAboutDetails } from './about';
import { createBackgroundTasks } from './backgroundTasks';
import { base64 } from './base64';
import { createBleCentral } from './bleCentral';
import { getBuildSettings } from './buildSettings';
import { crashReports } from './crashReports';
import { getDeviceDetails } from './device';
import { files } from './files';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { createKeepAwake } from './keepAwake';
import { keystore } from './keystore';
import { lifecycle } from './lifecycle';
import { createLocation } from './location';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { permissions } from './permissions';
import { sharing } from './sharing';
import { createStorage } from './storage';
import { systemSettings } from './systemSettings';
import { getNativeViews } from './views';

export function createNativeServices(): AppServices {
  return {
    imagePicker,
    files,
    about: getAboutDetails(),
    sharing,
    views: getNativeViews(),
    buildSettings: getBuildSettings(),
    device: getDeviceDetails(),
    lifecycle,
    createBleCentral,
    base64,
    network: createNetwork(),
    notifications: createNotifications(),
    backgroundTasks: createBackgroundTasks(),
    location: createLocation(),
    permissions,
    systemSettings,
    keepAwake: createKeepAwake(),
    haptics,
    keystore,
    storage: createStorage(),
    crashReports,
  };
}

import type { AppServices } from '@app/services/types';

import { base64 } from './base64';
import { createBleCentral } from './bleCentral';
import { getBuildSettings } from './buildSettings';
import { getDeviceDetails } from './device';
import { keystore } from './keystore';
import { lifecycle } from './lifecycle';
import { createLocation } from './location';
import { createNetwork } from './network';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { createStorage } from './storage';

export function createNativeServices(): AppServices {
  return {
    buildSettings: getBuildSettings(),
    device: getDeviceDetails(),
    lifecycle,
    createBleCentral,
    base64,
    network: createNetwork(),
    notifications,
    location: createLocation(),
    permissions,
    keystore,
    storage: createStorage(),
  };
}

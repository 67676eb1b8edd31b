import { createNativeServices } from '@app/modules/createNativeServices';
import type { AppServices } from '@app/services/types';

import { FakeBleCentral } from '../fakes/bluetooth';
import { grantBluetooth } from './grantBluetooth';
import { startDemoTags } from './startDemoTags';

/** The native services with a fake radio, for a phone with no tags in range. */
export function createDemoServices(): AppServices {
  const services = createNativeServices();
  const tags = startDemoTags();

  return {
    ...services,
    createBleCentral: () =>
      new FakeBleCentral({ os: services.device.os, getTags: () => tags }),
    permissions: grantBluetooth(services.permissions),
  };
}

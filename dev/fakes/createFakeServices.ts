import type { OperatingSystem } from '@haulfinch/tag-client';

import type { AppServices, NativeViews } from '@app/services/types';

import { fakeBase64, FakeBleCentral, type FakeTag } from './bluetooth';
import { FakeBackgroundTasks } from './FakeBackgroundTasks';
import { FakeCrashReports } from './FakeCrashReports';
import { FakeHaptics } from './FakeHaptics';
import { FakeKeepAwake } from './FakeKeepAwake';
import { FakeKeystore } from './FakeKeystore';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeLocation } from './FakeLocation';
import { FakeNetwork, type Transports } from './FakeNetwork';
import { FakeNotifications } from './FakeNotifications';
import { FakePermissions } from './FakePermissions';
import { FakeSharing } from './FakeSharing';
import { FakeStorage } from './FakeStorage';
import { FakeSystemSettings } from './FakeSystemSettings';
import { MemoryPersistence, type Persistence } from './MemoryPersistence';
import { FakeFiles } from './photos/FakeFiles';
import { FakeImagePicker } from './photos/FakeImagePicker';

export { MemoryPersistence };

const DEFAULT_ANDROID_API_LEVEL = 35;
const EMPTY_VIEWS: NativeViews = {
  TrackMap: () => null,
  DatePicker: () => null,
};

export interface FakeServicesOptions {
  os: OperatingSystem;
  /** Ignored on iOS. */
  androidApiLevel?: number;
  serverUrl: string;
  getTags: () => readonly FakeTag[];
  transports: Transports;
  /** Skips the simulated latency of the Bluetooth link. */
  isInstantLink?: boolean;
  /** Passing the same object again simulates an app restart. */
  persistence?: Persistence;
  /** The default renders nothing, so that it loads without React Native. */
  views?: NativeViews;
}

export interface FakeServices extends AppServices {
  imagePicker: FakeImagePicker;
  sharing: FakeSharing;
  bleCentral: FakeBleCentral;
  lifecycle: FakeLifecycle;
  network: FakeNetwork;
  notifications: FakeNotifications;
  backgroundTasks: FakeBackgroundTasks;
  location: FakeLocation;
  permissions: FakePermissions;
  systemSettings: FakeSystemSettings;
  keepAwake: FakeKeepAwake;
  haptics: FakeHaptics;
  keystore: FakeKeystore;
  storage: FakeStorage;
  crashReports: FakeCrashReports;
}

export function createFakeServices({
  os,
  androidApiLevel = DEFAULT_ANDROID_API_LEVEL,
  serverUrl,
  getTags,
  transports,
  isInstantLink,
  persistence = new MemoryPersistence(),
  views = EMPTY_VIEWS,
}: FakeServicesOptions): FakeServices {
  const device = {
    os,
    androidApiLevel: os === 'android' ? androidApiLevel : null,
  };
  const bleCentral = new FakeBleCentral({
    os,
    getTags,
    isInstant: isInstantLink,
  });
  const permissions = new FakePermissions(device, persistence);
  const lifecycle = new FakeLifecycle();

  return {
    imagePicker: new FakeImagePicker(),
    files: new FakeFiles(persistence),
    about: {
      appVersion: '1.0',
      buildNumber: '1',
      deviceModel: 'Simulated phone',
      osDescription: os === 'android' ? 'Android 15' : 'iOS 18.0',
    },
    sharing: new FakeSharing(),
    views,
    buildSettings: { serverUrl, allowsCleartext: true },
    device,
    lifecycle,
    bleCentral,
    createBleCentral: () => bleCentral,
    base64: fakeBase64,
    network: new FakeNetwork(transports),
    notifications: new FakeNotifications(device, persistence),
    backgroundTasks: new FakeBackgroundTasks(device, lifecycle, persistence),
    location: new FakeLocation(permissions),
    permissions,
    systemSettings: new FakeSystemSettings(),
    keepAwake: new FakeKeepAwake(),
    haptics: new FakeHaptics(),
    keystore: new FakeKeystore(persistence),
    storage: new FakeStorage(persistence),
    crashReports: new FakeCrashReports(),
  };
}

import { Platform } from 'react-native';
import notifee, {
  type AndroidChannel,
  AndroidImportance,
  type Notification,
} from 'react-native-notify-kit';

import { Mutex } from 'async-mutex';

import { waitForTimeout } from '@app/utils/waitForTimeout';

import { ANDROID_ICON_OPTIONS } from './notificationOptions';

const START_TIMEOUT_MS = 10_000;

const SERVICE_CHANNEL: AndroidChannel = {
  id: 'foreground-service',
  name: 'Background connection',
  description: 'Shown while Haulfinch runs in the background for alerts.',
  importance: AndroidImportance.LOW,
  badge: false,
  vibration: false,
};

// The service type comes from AndroidManifest.xml.
const SERVICE_NOTIFICATION: Notification = {
  id: 'foreground-service',
  title: 'Cargo alerts are on',
  body: 'Haulfinch runs in the background to receive them.',
  android: {
    ...ANDROID_ICON_OPTIONS,
    channelId: SERVICE_CHANNEL.id,
    importance: SERVICE_CHANNEL.importance,
    asForegroundService: true,
    ongoing: true,
    autoCancel: false,
  },
};

/** Call once at start-up: the library holds a single runner. */
export function createForegroundService() {
  const mutex = new Mutex();
  let isRequested = false;
  let startTimeout: AbortController | null = null;
  /** Set while the service runs, which is until its runner's promise resolves. */
  let resolveRunner: (() => void) | null = null;

  notifee.registerForegroundService(async () => {
    startTimeout?.abort();
    // A start that timed out can complete after the service was disabled.
    if (!isRequested) return;
    await new Promise<void>(resolve => {
      resolveRunner = resolve;
    });
  });

  async function startService() {
    isRequested = true;
    if (resolveRunner) return;

    startTimeout = new AbortController();
    await notifee.createChannel(SERVICE_CHANNEL);
    // Resolves before the service runs, and also when it never will.
    await notifee.displayNotification(SERVICE_NOTIFICATION);
    if (await waitForTimeout(START_TIMEOUT_MS, startTimeout.signal)) {
      throw new Error(
        `The foreground service did not start within ${START_TIMEOUT_MS} ms`,
      );
    }
  }

  function stopService() {
    isRequested = false;
    resolveRunner?.();
    resolveRunner = null;
  }

  async function setEnabled(isEnabled: boolean): Promise<void> {
    if (Platform.OS === 'ios') return;
    await mutex.runExclusive(isEnabled ? startService : stopService);
  }

  return { setEnabled };
}

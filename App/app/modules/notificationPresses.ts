import notifee, {
  type Event,
  EventType,
  type Notification,
} from 'react-native-notify-kit';

import { v4 as createUuid } from 'uuid';

import type { Notifications } from '@app/services/types';

/**
 * The library can report a launching press both as an event and as the initial
 * notification. `displayId` identifies the duplicate.
 */
export function buildPressData(payload: string): Notification['data'] {
  return { payload, displayId: createUuid() };
}

/** Call once at start-up: the library holds a single background handler. */
export function observePresses(): Notifications['onPress'] {
  const listeners = new Set<(payload: string) => void>();
  const pressedDisplayIds = new Set<string>();
  const pendingPayloads: string[] = [];

  function flushPayloads() {
    if (listeners.size === 0) return;
    for (const payload of pendingPayloads.splice(0)) {
      for (const listener of [...listeners]) listener(payload);
    }
  }

  function reportPress(notification: Notification | undefined) {
    const { payload, displayId } = notification?.data ?? {};
    if (typeof payload !== 'string' || typeof displayId !== 'string') return;
    if (pressedDisplayIds.has(displayId)) return;
    pressedDisplayIds.add(displayId);
    pendingPayloads.push(payload);
    flushPayloads();
  }

  function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) reportPress(detail.notification);
  }

  async function reportLaunchPress() {
    const launchPress = await notifee.getInitialNotification();
    // Without `pressAction` it comes from the activity's intent, which Android
    // replays on every launch from the recent apps.
    if (launchPress?.pressAction) reportPress(launchPress.notification);
  }

  notifee.onBackgroundEvent(async event => handleEvent(event));
  notifee.onForegroundEvent(handleEvent);
  void reportLaunchPress();

  return listener => {
    listeners.add(listener);
    void Promise.resolve().then(flushPayloads);
    return () => listeners.delete(listener);
  };
}

import type { Unsubscribe } from '@haulfinch/tag-client';

import type {
  DeviceDetails,
  NotificationContent,
  Notifications,
  NotificationStatus,
} from '@app/services/types';

import type { Persistence } from './MemoryPersistence';

const PERMISSION_KEY = 'permission:notifications';
const CHANNEL_BLOCKED_KEY = 'notifications:isChannelBlocked';
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

/** `displayed` is set when a `display` call caused the change. */
type TrayListener = (displayed?: NotificationContent) => void;

export class FakeNotifications implements Notifications {
  /** Every notification that was shown, oldest first, updates included. */
  readonly displayed: NotificationContent[] = [];
  isSoundOff = false;
  private tray: NotificationContent[] = [];
  private readonly listeners = new Set<TrayListener>();
  private readonly pressListeners = new Set<(payload: string) => void>();
  private launchPayload: string | null = null;
  private readonly hasChannels: boolean;
  private readonly isAllowedByDefault: boolean;
  private readonly persistence: Persistence;

  constructor({ androidApiLevel }: DeviceDetails, persistence: Persistence) {
    this.hasChannels = androidApiLevel !== null;
    this.isAllowedByDefault =
      androidApiLevel !== null &&
      androidApiLevel < NOTIFICATION_PERMISSION_API_LEVEL;
    this.persistence = persistence;
  }

  /** The user accepts, unless `setAllowed(false)` has decided already. */
  async requestPermission(): Promise<void> {
    if (this.persistence.getItem(PERMISSION_KEY) !== null) return;
    this.setAllowed(true);
  }

  async getStatus(): Promise<NotificationStatus> {
    if (!this.isAllowed()) return 'permissionDenied';
    return this.isChannelBlocked() ? 'channelBlocked' : 'enabled';
  }

  async isMuted(): Promise<boolean> {
    return this.isSoundOff;
  }

  async display(content: NotificationContent): Promise<void> {
    if (!this.isAllowed() || this.isChannelBlocked()) return;
    this.displayed.push(content);
    const others = this.tray.filter(({ id }) => id !== content.id);
    this.setTray([content, ...others], content);
  }

  async cancel(id: string): Promise<void> {
    this.dismiss(id);
  }

  async cancelAll(): Promise<void> {
    this.setTray([]);
  }

  onPress(listener: (payload: string) => void): Unsubscribe {
    this.pressListeners.add(listener);
    void Promise.resolve().then(() => this.reportLaunchPress());
    return () => this.pressListeners.delete(listener);
  }

  /** Simulates a tap, which also removes the notification from the tray. */
  press(id: string): void {
    const pressed = this.tray.find(content => content.id === id);
    if (!pressed) throw new Error(`The tray has no notification with id ${id}`);
    this.dismiss(id);
    if (pressed.payload !== undefined) this.reportPress(pressed.payload);
  }

  /** Simulates a launch by a tap. Call it before the app subscribes. */
  setLaunchPayload(payload: string): void {
    this.launchPayload = payload;
  }

  /** Has no effect on iOS, which has no channels. */
  setChannelBlocked(isBlocked: boolean): void {
    this.persistence.setItem(CHANNEL_BLOCKED_KEY, String(isBlocked));
  }

  setAllowed(isAllowed: boolean): void {
    this.persistence.setItem(PERMISSION_KEY, isAllowed ? 'granted' : 'blocked');
  }

  /** Newest first. The array's identity changes only when the tray does. */
  getTray(): NotificationContent[] {
    return this.tray;
  }

  dismiss(id: string): void {
    this.setTray(this.tray.filter(content => content.id !== id));
  }

  /** Calls `listener` after each change of the tray. */
  onChange(listener: TrayListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private isAllowed(): boolean {
    const status = this.persistence.getItem(PERMISSION_KEY);
    return status === null ? this.isAllowedByDefault : status === 'granted';
  }

  private isChannelBlocked(): boolean {
    return (
      this.hasChannels &&
      this.persistence.getItem(CHANNEL_BLOCKED_KEY) === 'true'
    );
  }

  private reportLaunchPress(): void {
    const payload = this.launchPayload;
    this.launchPayload = null;
    if (payload !== null) this.reportPress(payload);
  }

  private reportPress(payload: string): void {
    if (this.pressListeners.size === 0) this.launchPayload = payload;
    for (const listener of [...this.pressListeners]) listener(payload);
  }

  private setTray(
    tray: NotificationContent[],
    displayed?: NotificationContent,
  ): void {
    this.tray = tray;
    for (const listener of [...this.listeners]) listener(displayed);
  }
}

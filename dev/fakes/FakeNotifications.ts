import type { Unsubscribe } from '@haulfinch/tag-client';

import type {
  DeviceDetails,
  NotificationContent,
  Notifications,
} from '@app/services/types';

import type { Persistence } from './MemoryPersistence';

const PERMISSION_KEY = 'permission:notifications';
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

export class FakeNotifications implements Notifications {
  /** Every notification that was shown, oldest first, updates included. */
  readonly displayed: NotificationContent[] = [];
  private tray: NotificationContent[] = [];
  private readonly listeners = new Set<() => void>();
  private readonly isAllowedByDefault: boolean;
  private readonly persistence: Persistence;

  constructor({ androidApiLevel }: DeviceDetails, persistence: Persistence) {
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

  async canDisplay(): Promise<boolean> {
    return this.isAllowed();
  }

  async display(content: NotificationContent): Promise<void> {
    if (!this.isAllowed()) return;
    this.displayed.push(content);
    this.setTray([content, ...this.tray.filter(({ id }) => id !== content.id)]);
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
  onChange(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private isAllowed(): boolean {
    const status = this.persistence.getItem(PERMISSION_KEY);
    return status === null ? this.isAllowedByDefault : status === 'granted';
  }

  private setTray(tray: NotificationContent[]): void {
    this.tray = tray;
    for (const listener of [...this.listeners]) listener();
  }
}

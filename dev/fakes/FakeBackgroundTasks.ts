import type {
  AppLifecycle,
  BackgroundTasks,
  DeviceDetails,
} from '@app/services/types';

import type { Persistence } from './MemoryPersistence';

const BATTERY_OPTIMIZED_KEY = 'backgroundTasks:isBatteryOptimized';
const BACKGROUND_START_RESTRICTION_API_LEVEL = 31;

export class FakeBackgroundTasks implements BackgroundTasks {
  isForegroundServiceRunning = false;
  private periodicTask: (() => Promise<void>) | null = null;
  private readonly device: DeviceDetails;
  private readonly lifecycle: AppLifecycle;
  private readonly persistence: Persistence;

  constructor(
    device: DeviceDetails,
    lifecycle: AppLifecycle,
    persistence: Persistence,
  ) {
    this.device = device;
    this.lifecycle = lifecycle;
    this.persistence = persistence;
  }

  setPeriodicTask(task: () => Promise<void>): void {
    this.periodicTask = task;
  }

  async setForegroundServiceEnabled(isEnabled: boolean): Promise<void> {
    const { androidApiLevel } = this.device;
    if (androidApiLevel === null) return;
    if (isEnabled === this.isForegroundServiceRunning) return;

    const isStartRestricted =
      androidApiLevel >= BACKGROUND_START_RESTRICTION_API_LEVEL &&
      !this.lifecycle.isForeground() &&
      this.readBatteryOptimized();
    if (isEnabled && isStartRestricted) {
      throw new Error(
        'Android refused to start the foreground service from the background',
      );
    }
    this.isForegroundServiceRunning = isEnabled;
  }

  async isBatteryOptimized(): Promise<boolean> {
    return this.readBatteryOptimized();
  }

  /** Simulates one background fetch. */
  async runPeriodicTask(): Promise<void> {
    if (!this.periodicTask) throw new Error('setPeriodicTask was not called');
    await this.periodicTask();
  }

  /** The default is true on Android. Has no effect on iOS. */
  setBatteryOptimized(isOptimized: boolean): void {
    this.persistence.setItem(BATTERY_OPTIMIZED_KEY, String(isOptimized));
  }

  private readBatteryOptimized(): boolean {
    return (
      this.device.os === 'android' &&
      this.persistence.getItem(BATTERY_OPTIMIZED_KEY) !== 'false'
    );
  }
}

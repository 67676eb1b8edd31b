import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

import type { BleDevice, BleListener } from '@haulfinch/tag-client';

import {
  applyAdvertisementFaults,
  createForeignAdvertisement,
  createTagAdvertisement,
} from './advertisements';
import { FakeBleError } from './FakeBleError';
import type { FakeFaults } from './FakeFaults';
import type { FakeTag } from './FakeTag';
import {
  ADVERTISING_INTERVAL_MS,
  type FakeRadioOptions,
  getTagsInRange,
} from './linkModel';

/** Tags are not synchronised: they advertise at different points of the interval. */
const ADVERTISING_PHASE_COUNT = 5;
const INSTANT_ADVERTISING_INTERVAL_MS = 50;
const ANDROID_MAX_START_COUNT = 5;
const ANDROID_START_WINDOW_MS = 30_000;
const ANDROID_MAX_SCAN_DURATION_MS = 600_000;

export class FakeScan {
  foreignAdvertisementsPerSecond = 0;
  /** The fraction of an advertisement that carries over to the next interval. */
  private foreignRemainder = 0;
  private readonly listeners: BleListener<BleDevice>[] = [];
  private readonly random: RandomGenerator;
  private isStarted = false;
  private startTimesMs: number[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly options: FakeRadioOptions,
    private readonly faults: FakeFaults,
  ) {
    this.random = xoroshiro128plus(options.seed ?? 0);
  }

  start(
    listener: BleListener<BleDevice>,
    allowDuplicates: boolean,
    stateError: Error | null,
  ): void {
    this.suspend();
    this.listeners.push(listener);
    this.isStarted = true;
    const error =
      stateError ?? this.checkStartLimit() ?? this.checkStartFaults();
    if (error) {
      void Promise.resolve().then(() => this.emitResult(error, null));
      return;
    }
    this.receiveAdvertisements(allowDuplicates);
  }

  /** Removes only the latest listener: as in ble-plx, a second start leaks. */
  stop(): void {
    this.suspend();
    if (this.isStarted) this.listeners.pop();
    this.isStarted = false;
  }

  /** Ends the scan without telling its listener, as powering off does. */
  suspend(): void {
    clearTimeout(this.timer);
  }

  private checkStartLimit(): Error | null {
    if (this.options.os === 'ios') return null;
    this.startTimesMs = this.startTimesMs.filter(
      timeMs => Date.now() - timeMs < ANDROID_START_WINDOW_MS,
    );
    if (this.startTimesMs.length >= ANDROID_MAX_START_COUNT) {
      return new FakeBleError('scanStartFailed');
    }
    this.startTimesMs.push(Date.now());
    return null;
  }

  private checkStartFaults(): Error | null {
    if (this.faults.consumeFault('locationOff')) {
      return new FakeBleError('locationServicesDisabled');
    }
    if (this.faults.consumeFault('scanStartFailed')) {
      return new FakeBleError('scanStartFailed');
    }
    return null;
  }

  private receiveAdvertisements(allowDuplicates: boolean): void {
    const { os, isInstant } = this.options;
    const phaseCount = isInstant ? 1 : ADVERTISING_PHASE_COUNT;
    const intervalMs = isInstant
      ? INSTANT_ADVERTISING_INTERVAL_MS
      : ADVERTISING_INTERVAL_MS / phaseCount;
    let tickCount = 0;
    const silencedAtMs =
      os === 'android' ? Date.now() + ANDROID_MAX_SCAN_DURATION_MS : Infinity;
    const filtersDuplicates = os === 'ios' && !allowDuplicates;
    const reportedIds = new Set<string>();

    const reportDevices = () => {
      if (Date.now() >= silencedAtMs) return;
      this.timer = setTimeout(reportDevices, intervalMs);
      tickCount++;
      const tags = getTagsInRange(this.options).filter(
        (_tag, index) => (tickCount + index) % phaseCount === 0,
      );
      const devices = [
        ...this.createTagAdvertisements(tags),
        ...this.createForeignAdvertisements(intervalMs),
      ];
      for (const device of devices) {
        if (reportedIds.has(device.id)) continue;
        if (filtersDuplicates) reportedIds.add(device.id);
        this.emitResult(null, device);
      }
    };
    this.timer = setTimeout(reportDevices, intervalMs);
  }

  private createTagAdvertisements(tags: FakeTag[]): BleDevice[] {
    return tags.map(tag => {
      const device = createTagAdvertisement(tag, this.options, this.random);
      return applyAdvertisementFaults(device, tag, this.faults);
    });
  }

  private createForeignAdvertisements(intervalMs: number): BleDevice[] {
    const dueThousandths =
      this.foreignRemainder + this.foreignAdvertisementsPerSecond * intervalMs;
    this.foreignRemainder = dueThousandths % 1000;
    return Array.from({ length: Math.floor(dueThousandths / 1000) }, () =>
      createForeignAdvertisement(this.options, this.random),
    );
  }

  private emitResult(error: Error | null, device: BleDevice | null): void {
    [...this.listeners].forEach(listener => listener(error, device));
  }
}

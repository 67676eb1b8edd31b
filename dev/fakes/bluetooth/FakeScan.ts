import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

import type { BleDevice, BleListener } from '@haulfinch/tag-client';

import { encodeManufacturerData } from './encoding';
import { fakeBase64 } from './fakeBase64';
import { FakeBleError } from './FakeBleError';
import {
  type FakeRadioOptions,
  getMeanRssiDbm,
  getPeripheralId,
  getTagsInRange,
} from './linkModel';

const ADVERTISING_INTERVAL_MS = 1285;
const INSTANT_ADVERTISING_INTERVAL_MS = 50;
const RSSI_NOISE_DB = 3;
const ANDROID_MAX_START_COUNT = 5;
const ANDROID_START_WINDOW_MS = 30_000;
const ANDROID_MAX_SCAN_DURATION_MS = 600_000;

export class FakeScan {
  private readonly listeners: BleListener<BleDevice>[] = [];
  private readonly random: RandomGenerator;
  private isStarted = false;
  private startTimesMs: number[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: FakeRadioOptions) {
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
    const error = stateError ?? this.checkStartLimit();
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

  private receiveAdvertisements(allowDuplicates: boolean): void {
    const { os, isInstant } = this.options;
    const intervalMs = isInstant
      ? INSTANT_ADVERTISING_INTERVAL_MS
      : ADVERTISING_INTERVAL_MS;
    const silencedAtMs =
      os === 'android' ? Date.now() + ANDROID_MAX_SCAN_DURATION_MS : Infinity;
    const reportedIds = new Set<string>();

    const reportTags = () => {
      if (Date.now() >= silencedAtMs) return;
      this.timer = setTimeout(reportTags, intervalMs);
      for (const tag of getTagsInRange(this.options)) {
        const id = getPeripheralId(tag, this.options);
        if (os === 'ios' && !allowDuplicates && reportedIds.has(id)) continue;
        reportedIds.add(id);
        const noiseDb = uniformInt(this.random, -RSSI_NOISE_DB, RSSI_NOISE_DB);
        this.emitResult(null, {
          id,
          rssi: Math.round(getMeanRssiDbm(tag)) + noiseDb,
          manufacturerData: fakeBase64.encode(
            encodeManufacturerData(tag.state),
          ),
        });
      }
    };
    this.timer = setTimeout(reportTags, intervalMs);
  }

  private emitResult(error: Error | null, device: BleDevice | null): void {
    [...this.listeners].forEach(listener => listener(error, device));
  }
}

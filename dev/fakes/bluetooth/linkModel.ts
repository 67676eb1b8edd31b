import type { Base64Codec, OperatingSystem } from '@haulfinch/tag-client';

import type { FakeTag } from './FakeTag';

export interface FakeRadioOptions {
  os: OperatingSystem;
  getTags(): readonly FakeTag[];
  /** Seeds the RSSI noise, foreign devices and, on iOS, the phone's `peripheralId`s. */
  seed?: number;
  /** Removes the link delays, for tests on real timers. */
  isInstant?: boolean;
  /** Encodes the values of characteristics. Defaults to `fakeBase64`. */
  base64?: Base64Codec;
}

export const ADVERTISING_INTERVAL_MS = 1285;

const MIN_RSSI_DBM = -100;

export const LINK_PARAMETERS = {
  android: { intervalMs: 45, notificationsPerInterval: 6, mtu: 23 },
  ios: { intervalMs: 30, notificationsPerInterval: 5, mtu: 185 },
};
export const ANDROID_MAX_MTU = 247;
export const ANDROID_HIGH_PRIORITY_INTERVAL_MS = 15;

const MIN_DISTANCE_M = 0.1;
const RSSI_AT_1_M_DBM = -59;
const PATH_LOSS_PER_DECADE_DB = 24;

/** The log-distance path loss model. */
export function getMeanRssiDbm({ state }: FakeTag): number {
  const distanceM = Math.max(state.distanceM, MIN_DISTANCE_M);
  return RSSI_AT_1_M_DBM - PATH_LOSS_PER_DECADE_DB * Math.log10(distanceM);
}

export function getTagsInRange(options: FakeRadioOptions): FakeTag[] {
  return options.getTags().filter(tag => getMeanRssiDbm(tag) >= MIN_RSSI_DBM);
}

export function getPeripheralId(
  tag: FakeTag,
  options: FakeRadioOptions,
): string {
  return formatPeripheralId(tag.state.deviceId, options);
}

/** A MAC address on Android, and a UUID that differs per phone on iOS. */
export function formatPeripheralId(
  hexAddress: string,
  { os, seed = 0 }: FakeRadioOptions,
): string {
  const octets = (hexAddress.match(/../g) ?? []).reverse();
  if (os === 'android') return octets.join(':');
  const prefix = (seed >>> 0).toString(16).toUpperCase().padStart(8, '0');
  return `${prefix}-0000-4000-8000-${octets.join('')}`;
}

/** Returns a cancel function. With `isInstant` the delay is one microtask. */
export function scheduleTask(
  { isInstant }: FakeRadioOptions,
  delayMs: number,
  task: () => void,
): () => void {
  if (!isInstant) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  }
  let isCancelled = false;
  void Promise.resolve().then(() => {
    if (!isCancelled) task();
  });
  return () => {
    isCancelled = true;
  };
}

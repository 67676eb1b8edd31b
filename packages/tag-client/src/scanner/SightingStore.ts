import { MINUTE_MS, SECOND_MS } from '@haulfinch/data';

import type { BleDevice } from '../BleCentral';
import type { Advertisement, Sighting, Unsubscribe } from '../types';

/** A sighting is stale once its tag has been silent for this long. */
export const SIGHTING_STALE_AFTER_MS = MINUTE_MS;
const SIGHTING_LIFETIME_MS = 5 * MINUTE_MS;
/** How long a phone can repeat the flags from before a configuration write. */
const STALE_FLAGS_DURATION_MS = 30 * SECOND_MS;
const RSSI_SMOOTHING_FACTOR = 0.3;
const IOS_UNKNOWN_RSSI = 127;

interface Entry {
  sighting: Sighting;
  peripheralId: string;
  staleFlags?: { untilMs: number; hasViolation: boolean };
}

/** The latest advertisement and `peripheralId` of each tag. */
export class SightingStore {
  private readonly entries = new Map<string, Entry>();
  private readonly listeners = new Set<(sighting: Sighting) => void>();

  recordAdvertisement(advertisement: Advertisement, device: BleDevice): void {
    const nowMs = Date.now();
    const entry = this.entries.get(advertisement.deviceId);
    // A tag that returns is discovered again, without its old signal.
    const previous =
      entry && getAgeMs(entry, nowMs) < SIGHTING_STALE_AFTER_MS
        ? entry
        : undefined;
    // Runs for every advertisement, and a spread is slow without a JIT.
    const sighting = {
      deviceId: advertisement.deviceId,
      model: advertisement.model,
      batteryPct: advertisement.batteryPct,
      hasViolation: advertisement.hasViolation,
      isUnconfigured: advertisement.isUnconfigured,
      rssiDbm: smoothRssi(previous?.sighting.rssiDbm ?? null, device.rssi),
      seenAtMs: nowMs,
    };
    const staleFlags = previous?.staleFlags;
    if (staleFlags && sighting.seenAtMs <= staleFlags.untilMs) {
      // Once the flag has been seen cleared, a violation is a new one.
      if (!sighting.hasViolation) staleFlags.hasViolation = false;
      if (staleFlags.hasViolation) sighting.hasViolation = false;
      sighting.isUnconfigured = false;
    }
    this.saveEntry({ sighting, peripheralId: device.id, staleFlags }, previous);
  }

  /** Records a confirmed configuration write, which clears both flags. */
  clearFlags(deviceId: string): void {
    const previous = this.entries.get(deviceId);
    if (!previous) return;
    const sighting = {
      ...previous.sighting,
      hasViolation: false,
      isUnconfigured: false,
      seenAtMs: Date.now(),
    };
    const staleFlags = {
      untilMs: Date.now() + STALE_FLAGS_DURATION_MS,
      hasViolation:
        previous.sighting.hasViolation ||
        previous.staleFlags?.hasViolation === true,
    };
    this.saveEntry({ ...previous, sighting, staleFlags }, previous);
  }

  getPeripheralId(deviceId: string): string | undefined {
    const entry = this.entries.get(deviceId);
    return entry && !isExpired(entry, Date.now())
      ? entry.peripheralId
      : undefined;
  }

  getSightings(): Sighting[] {
    const nowMs = Date.now();
    this.entries.forEach((entry, deviceId) => {
      if (isExpired(entry, nowMs)) this.entries.delete(deviceId);
    });
    return Array.from(this.entries.values(), entry => entry.sighting);
  }

  onSighting(listener: (sighting: Sighting) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  private saveEntry(entry: Entry, previous: Entry | undefined): void {
    const { sighting } = entry;
    this.entries.set(sighting.deviceId, entry);
    const isRepeat =
      previous?.sighting.hasViolation === sighting.hasViolation &&
      previous.sighting.isUnconfigured === sighting.isUnconfigured;
    if (!isRepeat) this.listeners.forEach(listener => listener(sighting));
  }
}

/** Absolute, so that setting the phone's clock back makes no sighting recent. */
function getAgeMs({ sighting }: Entry, nowMs: number): number {
  return Math.abs(nowMs - sighting.seenAtMs);
}

function isExpired(entry: Entry, nowMs: number): boolean {
  return getAgeMs(entry, nowMs) > SIGHTING_LIFETIME_MS;
}

function smoothRssi(previousDbm: number | null, sampleDbm: number | null) {
  if (sampleDbm === null || sampleDbm === IOS_UNKNOWN_RSSI) return previousDbm;
  if (previousDbm === null) return sampleDbm;
  return previousDbm + RSSI_SMOOTHING_FACTOR * (sampleDbm - previousDbm);
}

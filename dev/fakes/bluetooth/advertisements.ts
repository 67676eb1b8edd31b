import { uniformInt } from 'pure-rand/distribution/uniformInt';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

import type { BleDevice } from '@haulfinch/tag-client';

import { encodeManufacturerData } from './encoding';
import { fakeBase64 } from './fakeBase64';
import type { FakeFaults } from './FakeFaults';
import type { FakeTag } from './FakeTag';
import {
  type FakeRadioOptions,
  formatPeripheralId,
  getMeanRssiDbm,
  getPeripheralId,
} from './linkModel';

const RSSI_NOISE_DB = 3;
const UNKNOWN_RSSI = 127;
const STALE_FLAGS_DURATION_MS = 30_000;
const FOREIGN_DEVICE_COUNT = 300;
/** No byte of a foreign payload is a valid battery percentage. */
const MIN_FOREIGN_BYTE = 101;

/** Manufacturer data of other devices: a company id, then random bytes. */
const FOREIGN_FORMATS = [
  null,
  null,
  null,
  { companyId: 0x004c, payloadLength: 23 },
  { companyId: 0x004c, payloadLength: 4 },
  { companyId: 0x0006, payloadLength: 27 },
  { companyId: 0x0075, payloadLength: 24 },
  // These share a tag's length, its company id, or both.
  { companyId: 0x004c, payloadLength: 9 },
  { companyId: 0xffff, payloadLength: 18 },
  { companyId: 0xffff, payloadLength: 9 },
];

export function createTagAdvertisement(
  tag: FakeTag,
  options: FakeRadioOptions,
  random: RandomGenerator,
): BleDevice {
  const noiseDb = uniformInt(random, -RSSI_NOISE_DB, RSSI_NOISE_DB);
  return {
    id: getPeripheralId(tag, options),
    rssi: Math.round(getMeanRssiDbm(tag)) + noiseDb,
    manufacturerData: fakeBase64.encode(encodeManufacturerData(tag.state)),
  };
}

export function applyAdvertisementFaults(
  device: BleDevice,
  tag: FakeTag,
  faults: FakeFaults,
): BleDevice {
  let { rssi, manufacturerData } = device;
  const write = tag.lastConfigurationWrite;
  const isWriteRecent =
    write !== null && Date.now() - write.writtenAtMs < STALE_FLAGS_DURATION_MS;
  if (isWriteRecent && faults.consumeFault('staleFlags')) {
    manufacturerData = fakeBase64.encode(
      encodeManufacturerData(write.previousState),
    );
  }
  if (faults.consumeFault('nullManufacturerData')) manufacturerData = null;
  if (faults.consumeFault('unknownRssi')) rssi = UNKNOWN_RSSI;
  return { id: device.id, rssi, manufacturerData };
}

export function createForeignAdvertisement(
  options: FakeRadioOptions,
  random: RandomGenerator,
): BleDevice {
  const deviceIndex = uniformInt(random, 0, FOREIGN_DEVICE_COUNT - 1);
  const hexAddress = `F0${String(deviceIndex).padStart(10, '0')}`;
  const id = formatPeripheralId(hexAddress, options);
  const rssi = uniformInt(random, -100, -50);
  const format = FOREIGN_FORMATS[deviceIndex % FOREIGN_FORMATS.length];
  if (!format) return { id, rssi, manufacturerData: null };

  const { companyId, payloadLength } = format;
  const payload = Array.from({ length: payloadLength }, () =>
    uniformInt(random, MIN_FOREIGN_BYTE, 0xff),
  );
  const bytes = Uint8Array.of(companyId & 0xff, companyId >> 8, ...payload);
  return { id, rssi, manufacturerData: fakeBase64.encode(bytes) };
}

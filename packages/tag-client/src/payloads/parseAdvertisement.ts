import { Buffer } from 'buffer';

import {
  COMPANY_ID,
  MANUFACTURER_DATA_LENGTH,
  MODEL_NAMES,
  UNCONFIGURED_FLAG,
  VIOLATION_FLAG,
} from '../protocol';
import type { Advertisement } from '../types';

const OFFSETS = { companyId: 0, deviceId: 2, model: 8, battery: 9, flags: 10 };
const MAX_BATTERY_PCT = 100;

/** Returns null for the manufacturer data of any other device. */
export function parseAdvertisement(
  manufacturerData: Uint8Array,
): Advertisement | null {
  if (manufacturerData.length !== MANUFACTURER_DATA_LENGTH) return null;
  const bytes = Buffer.from(manufacturerData);
  if (bytes.readUInt16LE(OFFSETS.companyId) !== COMPANY_ID) return null;
  const batteryPct = bytes.readUInt8(OFFSETS.battery);
  if (batteryPct > MAX_BATTERY_PCT) return null;

  const modelCode = bytes.readUInt8(OFFSETS.model);
  const flags = bytes.readUInt8(OFFSETS.flags);
  return {
    deviceId: bytes
      .toString('hex', OFFSETS.deviceId, OFFSETS.model)
      .toUpperCase(),
    model: MODEL_NAMES[modelCode] ?? `Model ${modelCode}`,
    batteryPct,
    hasViolation: (flags & VIOLATION_FLAG) !== 0,
    isUnconfigured: (flags & UNCONFIGURED_FLAG) !== 0,
  };
}

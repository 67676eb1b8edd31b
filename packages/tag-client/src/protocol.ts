/** The Bluetooth company identifier that is reserved for testing. */
export const COMPANY_ID = 0xffff;
/** Company id (2, little-endian), deviceId (6), model, battery, flags. */
export const MANUFACTURER_DATA_LENGTH = 11;

export const VIOLATION_FLAG = 0b01;
export const UNCONFIGURED_FLAG = 0b10;

export const SERVICE_UUID = 'b52a0001-cde5-4bda-9654-db67ce13b4da';
export const INFO_UUID = 'b52a0002-cde5-4bda-9654-db67ce13b4da';
export const CONFIG_UUID = 'b52a0003-cde5-4bda-9654-db67ce13b4da';
export const CALIBRATION_UUID = 'b52a0004-cde5-4bda-9654-db67ce13b4da';
export const EVENTS_UUID = 'b52a0005-cde5-4bda-9654-db67ce13b4da';

/** How often Calibration notifies an accelerometer sample while subscribed. */
export const SAMPLE_RATE_HZ = 10;

export const MODEL_NAMES: Readonly<Record<number, string>> = {
  1: 'T-100',
  2: 'T-200',
  3: 'T-300',
};

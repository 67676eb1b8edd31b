import type { Acceleration, Sensor, TagConfiguration } from '@haulfinch/data';

export interface FakeTagEvent {
  seq: number;
  sensor: Sensor;
  value: number;
  /** Unix time in seconds. */
  ts: number;
}

/** Plain JSON, so that it can be stored and shared between browser tabs. */
export interface FakeTagState {
  deviceId: string;
  modelCode: number;
  batteryPct: number;
  firmware: string;
  operatingHours: number;
  /** The tag is out of range beyond about 51 m. */
  distanceM: number;
  /** The mounting orientation: what the accelerometer measures at rest, in g. */
  gravity: Acceleration;
  isShaking: boolean;
  /** False for firmware whose Calibration characteristic sends no samples. */
  isCalibrationNotifiable: boolean;
  hasViolation: boolean;
  /** Null makes the tag advertise as unconfigured. */
  configuration: TagConfiguration | null;
  calibration: Acceleration | null;
  /** Oldest first. Emptying it resets the `seq` counter. */
  events: FakeTagEvent[];
  /** How the firmware fits events into notifications of MTU − 3 bytes. */
  framing: 'split' | 'packed' | 'truncated';
}

export function createDefaultState(deviceId: string): FakeTagState {
  return {
    deviceId,
    modelCode: 1,
    batteryPct: 87,
    firmware: '2.4.1',
    operatingHours: 812,
    distanceM: 3,
    gravity: { x: 0.02, y: -0.05, z: 0.99 },
    isShaking: false,
    isCalibrationNotifiable: true,
    hasViolation: false,
    configuration: null,
    calibration: null,
    events: [],
    framing: 'split',
  };
}

import type {
  Acceleration,
  EventInput,
  Tag,
  TagConfiguration,
} from '@haulfinch/data';

export type Unsubscribe = () => void;

export type OperatingSystem = 'android' | 'ios';

export interface Base64Codec {
  decode(base64: string): Uint8Array;
  encode(bytes: Uint8Array): string;
}

export type BluetoothState =
  'unknown' | 'unsupported' | 'unauthorized' | 'poweredOff' | 'poweredOn';

export interface Advertisement {
  deviceId: string;
  model: string;
  batteryPct: number;
  hasViolation: boolean;
  isUnconfigured: boolean;
}

/** The latest advertisement of one tag. */
export interface Sighting extends Advertisement {
  /** Smoothed. Null until the phone reports a valid value. */
  rssiDbm: number | null;
  seenAtMs: number;
}

export interface TagInfo {
  firmware: string;
  model: string;
  operatingHours: number;
}

export interface TagSnapshot {
  info: TagInfo;
  /** Null when the Config characteristic holds no valid configuration. */
  configuration: TagConfiguration | null;
}

export type StoredLog = Pick<
  Tag,
  'sequenceEpoch' | 'storedSeqRanges' | 'highestSeqOccurredAt'
>;

export interface EventBatch {
  sequenceEpoch: number;
  /** Between 1 and 500 events that are not stored yet, without positions. */
  events: EventInput[];
}

/**
 * Where a read-out saves what it reads. Calls never overlap. A rejection ends
 * the operation with that error, without a retry.
 */
export interface ReadOutSink {
  /** Called before the events of each attempt. */
  saveSnapshot(snapshot: TagSnapshot): Promise<void>;
  /** Must include every batch that `saveEvents` has resolved for. */
  getStoredLog(): StoredLog;
  saveEvents(batch: EventBatch): Promise<void>;
  /** Called once, when the whole log has been received and saved. */
  saveCompletion(): Promise<void>;
}

export type OperationProgress =
  | { step: 'waiting' | 'connecting' | 'writing' | 'confirming' }
  | { step: 'reading'; receivedCount: number }
  /** `isStill` covers the samples of the last second. */
  | { step: 'sampling'; remainingMs: number; isStill: boolean };

export interface OperationOptions {
  signal: AbortSignal;
  /** Called at most a few times a second. */
  onProgress(progress: OperationProgress): void;
}

export interface Scanner {
  /** Idempotent. The scan runs whenever Bluetooth is powered on. */
  start(): void;
  stop(): void;
  /** Whether the system keeps refusing the scan, which is still being retried. */
  isFailing(): boolean;
  /** Every tag that has advertised in the last 5 min. */
  getSightings(): Sighting[];
  /**
   * Reports a tag's first advertisement, its first after a silence of
   * `SIGHTING_STALE_AFTER_MS`, and each change of its flags.
   */
  onSighting(listener: (sighting: Sighting) => void): Unsubscribe;
}

/**
 * Operations reject with a `TagError`, or with the error of their sink. Before
 * the `writing` step, a rejection leaves the tag unchanged. From that step on,
 * the signal is ignored, and a rejection leaves the tag's value unknown.
 */
export interface TagClient {
  scanner: Scanner;
  /** Reports the current state first. On iOS this raises the permission prompt. */
  onBluetoothStateChange(
    listener: (state: BluetoothState) => void,
  ): Unsubscribe;
  /** Resolves only when the read-out is complete. */
  readOut(
    deviceId: string,
    sink: ReadOutSink,
    options: OperationOptions,
  ): Promise<void>;
  /**
   * Reads the tag out into `sink`, unless it is null, then writes
   * `configuration` and reads it back. An incomplete read-out writes nothing.
   */
  configure(
    deviceId: string,
    configuration: TagConfiguration,
    sink: ReadOutSink | null,
    options: OperationOptions,
  ): Promise<TagInfo>;
  /**
   * Samples the accelerometer, and resolves to the offset written, in g. A
   * refused sample writes nothing.
   */
  calibrate(deviceId: string, options: OperationOptions): Promise<Acceleration>;
}

import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import {
  accelerationSchema,
  mapSensors,
  type TagConfiguration,
  tagConfigurationSchema,
} from '@haulfinch/data';
import {
  CALIBRATION_UUID,
  CONFIG_UUID,
  EVENTS_UUID,
  INFO_UUID,
  MODEL_NAMES,
  type Unsubscribe,
} from '@haulfinch/tag-client';

import {
  decodeJson,
  encodeEventStream,
  encodeJson,
  splitFrame,
} from './encoding';
import { FakeBleError } from './FakeBleError';
import {
  createDefaultState,
  type FakeTagEvent,
  type FakeTagState,
} from './FakeTagState';
import { sampleAcceleration } from './sampleAcceleration';

const NOISE_SEED = 1;

type WriteListener = (changes: Partial<FakeTagState>) => void;

/** A tag's firmware: its state and its GATT characteristics. */
export class FakeTag {
  state: FakeTagState;
  lastConfigurationWrite: {
    writtenAtMs: number;
    previousState: FakeTagState;
  } | null = null;
  private readonly writeListeners = new Set<WriteListener>();
  private readonly random = xoroshiro128plus(NOISE_SEED);

  constructor(state: Partial<FakeTagState> & { deviceId: string }) {
    this.state = createDefaultState(state.deviceId);
    this.update(state);
  }

  update(changes: Partial<FakeTagState>): void {
    const { configuration, events } = changes;
    this.state = { ...this.state, ...changes };
    if (configuration) {
      this.state.configuration = parseConfiguration(configuration);
    }
    // `logEvent` appends in place, which must not change the caller's array.
    if (events) this.state.events = [...events];
  }

  logEvent({
    sensor,
    value,
    ts = Math.floor(Date.now() / 1000),
  }: Pick<FakeTagEvent, 'sensor' | 'value'> & { ts?: number }): void {
    const { events, configuration, hasViolation } = this.state;
    events.push({ seq: (events.at(-1)?.seq ?? 0) + 1, sensor, value, ts });

    const threshold = configuration?.thresholds[sensor];
    const float32Value = Math.fround(value);
    const isViolation =
      threshold?.enabled === true &&
      (float32Value < (threshold.min ?? -Infinity) ||
        float32Value > (threshold.max ?? Infinity));
    this.update({ hasViolation: hasViolation || isViolation });
  }

  /** Reports the fields that a phone's GATT write changed. */
  onWrite(listener: WriteListener): Unsubscribe {
    this.writeListeners.add(listener);
    return () => {
      this.writeListeners.delete(listener);
    };
  }

  getCharacteristics() {
    return [
      { uuid: INFO_UUID, isNotifiable: false },
      { uuid: CONFIG_UUID, isNotifiable: false },
      {
        uuid: CALIBRATION_UUID,
        isNotifiable: this.state.isCalibrationNotifiable,
      },
      { uuid: EVENTS_UUID, isNotifiable: true },
    ];
  }

  readCharacteristic(uuid: string): Uint8Array {
    const { configuration, firmware, modelCode, operatingHours } = this.state;
    if (uuid === CONFIG_UUID) return encodeJson(configuration ?? {});
    if (uuid !== INFO_UUID) throw new FakeBleError('characteristicReadFailed');
    return encodeJson({
      fw: firmware,
      model: MODEL_NAMES[modelCode] ?? `T-${modelCode}00`,
      opHours: operatingHours,
    });
  }

  writeCharacteristic(uuid: string, bytes: Uint8Array): void {
    const changes = parseWrite(uuid, bytes);
    if (!changes) throw new FakeBleError('characteristicWriteFailed');
    if (uuid === CONFIG_UUID) {
      this.lastConfigurationWrite = {
        writtenAtMs: Date.now(),
        previousState: this.state,
      };
    }
    this.update(changes);
    this.writeListeners.forEach(listener => listener(changes));
  }

  getNotifications(uuid: string, payloadLength: number): Generator<Uint8Array> {
    if (uuid !== EVENTS_UUID) {
      throw new FakeBleError('characteristicNotifyChangeFailed');
    }
    return encodeEventStream(this.state, payloadLength);
  }

  /** The notifications of one accelerometer sample, taken now. */
  getSampleNotifications(payloadLength: number): Uint8Array[] {
    const bytes = encodeJson(sampleAcceleration(this.state, this.random));
    return [...splitFrame(bytes, this.state.framing, payloadLength)];
  }
}

/** Returns null for a read-only characteristic or an invalid payload. */
function parseWrite(
  uuid: string,
  bytes: Uint8Array,
): Partial<FakeTagState> | null {
  try {
    const payload = decodeJson(bytes);
    if (uuid === CALIBRATION_UUID) {
      return { calibration: accelerationSchema.parse(payload) };
    }
    if (uuid !== CONFIG_UUID) return null;
    const configuration = parseConfiguration(payload);
    return { configuration, hasViolation: false };
  } catch {
    return null;
  }
}

/** Validates `payload`, and rounds its thresholds to 32-bit floats. */
function parseConfiguration(payload: unknown): TagConfiguration {
  const { thresholds, loggingIntervalS } =
    tagConfigurationSchema.parse(payload);
  return {
    thresholds: mapSensors(sensor => {
      const threshold = { ...thresholds[sensor] };
      if (threshold.min != null) threshold.min = Math.fround(threshold.min);
      if (threshold.max != null) threshold.max = Math.fround(threshold.max);
      return threshold;
    }),
    loggingIntervalS,
  };
}

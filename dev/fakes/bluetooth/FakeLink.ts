import { SECOND_MS } from '@haulfinch/data';
import {
  type Base64Codec,
  type BleCharacteristic,
  type BleListener,
  CALIBRATION_UUID,
  HIGH_CONNECTION_PRIORITY,
  SAMPLE_RATE_HZ,
  SERVICE_UUID,
} from '@haulfinch/tag-client';

import { fakeBase64 } from './fakeBase64';
import { FakeBleError } from './FakeBleError';
import type { FakeFaults } from './FakeFaults';
import type { FakeTag } from './FakeTag';
import {
  ANDROID_HIGH_PRIORITY_INTERVAL_MS,
  ANDROID_MAX_MTU,
  type FakeRadioOptions,
  getPeripheralId,
  getTagsInRange,
  LINK_PARAMETERS,
  scheduleTask,
} from './linkModel';

const CONNECT_DELAY_MS = 300;
const REQUEST_INTERVAL_COUNT = 2;
const DISCOVERY_INTERVAL_COUNT = 10;
const ATT_HEADER_LENGTH = 3;
const MAX_ATTRIBUTE_LENGTH = 512;
const DEFAULT_MTU = 23;
const ANDROID_GATT_ERROR = 133;

/** One connection between the phone and a tag. */
export class FakeLink {
  private readonly parameters: (typeof LINK_PARAMETERS)['android'];
  private readonly base64: Base64Codec;
  private readonly pendingWaits = new Set<(error: Error) => void>();
  private closeError: Error | null = null;
  private isDiscovered = false;
  private characteristics: ReturnType<FakeTag['getCharacteristics']> = [];

  constructor(
    private readonly peripheralId: string,
    private readonly options: FakeRadioOptions,
    private readonly faults: FakeFaults,
    private readonly onClose: () => void,
  ) {
    this.parameters = { ...LINK_PARAMETERS[options.os] };
    this.base64 = options.base64 ?? fakeBase64;
    if (options.os === 'ios' && faults.consumeFault('mtuRefused')) {
      this.parameters.mtu = DEFAULT_MTU;
    }
  }

  /** iOS reports the default MTU until discovery, whatever it has negotiated. */
  getDevice() {
    const isMtuKnown = this.options.os === 'android' || this.isDiscovered;
    const mtu = isMtuKnown ? this.parameters.mtu : DEFAULT_MTU;
    return { id: this.peripheralId, mtu };
  }

  async connect(timeoutMs: number): Promise<void> {
    if (this.faults.consumeFault('connectNeverSettles')) {
      return new Promise(() => {});
    }
    if (this.faults.consumeFault('gattError133')) {
      await this.waitForDelay(CONNECT_DELAY_MS);
      this.failLink(new FakeBleError('deviceDisconnected', ANDROID_GATT_ERROR));
    }
    for (
      let remainingMs = timeoutMs;
      remainingMs > 0;
      remainingMs -= CONNECT_DELAY_MS
    ) {
      await this.waitForDelay(Math.min(CONNECT_DELAY_MS, remainingMs));
      if (this.findTag()) return;
    }
    const error = new FakeBleError(
      this.options.os === 'android'
        ? 'operationCancelled'
        : 'operationTimedOut',
    );
    this.failLink(error);
  }

  /** Rejects every pending call with `error`. */
  close(error: Error): void {
    if (this.closeError) return;
    this.closeError = error;
    this.pendingWaits.forEach(rejectWait => rejectWait(error));
    this.onClose();
  }

  async requestMtu(mtu: number): Promise<void> {
    if (this.options.os === 'ios') return;
    await this.waitForIntervals(REQUEST_INTERVAL_COUNT);
    if (this.faults.consumeFault('mtuRefused')) {
      throw new FakeBleError('deviceMtuChangeFailed');
    }
    this.parameters.mtu = Math.min(mtu, ANDROID_MAX_MTU);
  }

  async requestPriority(priority: number): Promise<void> {
    if (this.options.os === 'ios') return;
    await this.waitForIntervals(REQUEST_INTERVAL_COUNT);
    this.parameters.intervalMs =
      priority === HIGH_CONNECTION_PRIORITY
        ? ANDROID_HIGH_PRIORITY_INTERVAL_MS
        : LINK_PARAMETERS.android.intervalMs;
  }

  async discoverServices(): Promise<void> {
    const tag = await this.waitForIntervals(DISCOVERY_INTERVAL_COUNT);
    this.characteristics = tag.getCharacteristics();
    this.isDiscovered = true;
  }

  hasService(serviceUuid: string): boolean {
    return this.isDiscovered && serviceUuid === SERVICE_UUID;
  }

  /** The result of the discovery, which the phone keeps. */
  getCharacteristics() {
    return this.characteristics;
  }

  async readCharacteristic(uuid: string): Promise<BleCharacteristic> {
    const tag = await this.waitForIntervals(REQUEST_INTERVAL_COUNT);
    return { value: this.base64.encode(tag.readCharacteristic(uuid)) };
  }

  /** The link can drop between the tag's write and its response. */
  async writeCharacteristic(uuid: string, base64Value: string): Promise<void> {
    const bytes = this.base64.decode(base64Value);
    if (bytes.length > MAX_ATTRIBUTE_LENGTH) {
      throw new FakeBleError('characteristicWriteFailed');
    }
    const tag = await this.waitForIntervals(1);
    tag.writeCharacteristic(uuid, bytes);
    await this.waitForIntervals(1);
  }

  /** Stays pending while subscribed. Rejects when the link closes or the tag refuses. */
  async sendNotifications(
    uuid: string,
    listener: BleListener<BleCharacteristic>,
    isSubscribed: () => boolean,
  ): Promise<void> {
    const tag = await this.waitForIntervals(1);
    if (this.faults.consumeFault('notifyError403')) {
      throw new FakeBleError('characteristicNotifyChangeFailed');
    }
    if (uuid === CALIBRATION_UUID && tag.state.isCalibrationNotifiable) {
      return this.sendSamples(listener, isSubscribed);
    }
    const { mtu, notificationsPerInterval } = this.parameters;
    const notifications = tag.getNotifications(uuid, mtu - ATT_HEADER_LENGTH);
    const discardsBuffer = this.faults.consumeFault('notificationsDiscarded');
    const bufferLength = discardsBuffer ? notificationsPerInterval : 0;
    const buffer: Uint8Array[] = [];
    for (let index = 0; isSubscribed(); index++) {
      if (index % notificationsPerInterval === 0)
        await this.waitForIntervals(1);
      const next = notifications.next();
      if (next.done) break;
      buffer.push(next.value);
      const bytes = buffer.length > bufferLength ? buffer.shift() : undefined;
      if (bytes) listener(null, { value: this.base64.encode(bytes) });
    }
    if (discardsBuffer) this.failLink(new FakeBleError('deviceDisconnected'));
    if (this.closeError) throw this.closeError;
    return new Promise((_resolve, reject) => this.pendingWaits.add(reject));
  }

  private async sendSamples(
    listener: BleListener<BleCharacteristic>,
    isSubscribed: () => boolean,
  ): Promise<void> {
    const payloadLength = this.parameters.mtu - ATT_HEADER_LENGTH;
    while (isSubscribed()) {
      for (const bytes of this.requireTag().getSampleNotifications(
        payloadLength,
      )) {
        listener(null, { value: this.base64.encode(bytes) });
      }
      // The sample rate is no link delay, so `isInstant` does not remove it.
      await this.waitForDelay(SECOND_MS / SAMPLE_RATE_HZ, {
        ...this.options,
        isInstant: false,
      });
    }
  }

  private async waitForIntervals(intervalCount: number): Promise<FakeTag> {
    await this.waitForDelay(intervalCount * this.parameters.intervalMs);
    return this.requireTag();
  }

  /** Drops the link if the tag is out of range. */
  private requireTag(): FakeTag {
    const tag = this.findTag();
    if (tag) return tag;
    this.failLink(new FakeBleError('deviceDisconnected'));
  }

  private failLink(error: Error): never {
    this.close(error);
    throw error;
  }

  private waitForDelay(delayMs: number, options = this.options): Promise<void> {
    if (this.closeError) return Promise.reject(this.closeError);
    return new Promise((resolve, reject) => {
      const rejectWait = (error: Error) => {
        cancelTask();
        reject(error);
      };
      const cancelTask = scheduleTask(options, delayMs, () => {
        this.pendingWaits.delete(rejectWait);
        resolve();
      });
      this.pendingWaits.add(rejectWait);
    });
  }

  private findTag(): FakeTag | undefined {
    return getTagsInRange(this.options).find(
      tag => getPeripheralId(tag, this.options) === this.peripheralId,
    );
  }
}

import type { Subscription } from 'react-native-ble-plx';

import { type BleCentral, HIGH_CONNECTION_PRIORITY } from '../BleCentral';
import type { Dependencies } from '../dependencies';
import { SERVICE_UUID } from '../protocol';
import { isTagLost, mapBleError, TagError } from '../TagError';
import { rejectOnAbort, rejectOnTimeout, throwIfAborted } from '../waiting';
import { NotificationQueue } from './NotificationQueue';

const CONNECT_TIMEOUT_MS = 10_000;
const CALL_TIMEOUT_MS = 5000;
const REQUESTED_MTU = 517;

/** One GATT connection. Each call has a timeout and rejects with a `TagError`. */
export class Connection {
  isOpen = false;
  private readonly central: BleCentral;
  private disconnectSubscription: Subscription | null = null;
  private notifications: NotificationQueue | null = null;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly peripheralId: string,
    private readonly signal: AbortSignal,
  ) {
    this.central = dependencies.getCentral();
  }

  async open(): Promise<void> {
    const { central, peripheralId } = this;
    await this.runCall(
      'connect',
      () =>
        central.connectToDevice(peripheralId, { timeout: CONNECT_TIMEOUT_MS }),
      CONNECT_TIMEOUT_MS,
    );
    this.isOpen = true;
    // Subscribed only now, so that a late event of the previous connection is
    // not attributed to this one.
    this.disconnectSubscription = central.onDeviceDisconnected(
      peripheralId,
      () => {
        this.isOpen = false;
        this.notifications?.close(
          new TagError('tagLost', 'the tag disconnected'),
        );
      },
    );

    // As options of the connect call, a refusal would fail the connection.
    if (this.dependencies.os === 'android') {
      await this.runOptionalCall('request MTU', () =>
        central.requestMTUForDevice(peripheralId, REQUESTED_MTU),
      );
      await this.runOptionalCall('request priority', () =>
        central.requestConnectionPriorityForDevice(
          peripheralId,
          HIGH_CONNECTION_PRIORITY,
        ),
      );
    }
    await this.runCall('discover services', () =>
      central.discoverAllServicesAndCharacteristicsForDevice(peripheralId),
    );
  }

  /** Also cancels a pending connect. Never rejects. */
  async close(): Promise<void> {
    this.isOpen = false;
    this.disconnectSubscription?.remove();
    try {
      const call = this.central.cancelDeviceConnection(this.peripheralId);
      await this.awaitCall('disconnect', call, CALL_TIMEOUT_MS);
    } catch (error) {
      // ble-plx rejects when the link is already down.
      this.dependencies.logger.debug(`disconnect: ${String(error)}`);
    }
  }

  async isNotifiable(uuid: string): Promise<boolean> {
    const characteristics = await this.runCall('list characteristics', () =>
      this.central.characteristicsForDevice(this.peripheralId, SERVICE_UUID),
    );
    return characteristics.some(
      characteristic =>
        characteristic.uuid.toLowerCase() === uuid &&
        characteristic.isNotifiable,
    );
  }

  async readCharacteristic(uuid: string): Promise<Uint8Array> {
    const { value } = await this.runCall(`read ${uuid}`, () =>
      this.central.readCharacteristicForDevice(
        this.peripheralId,
        SERVICE_UUID,
        uuid,
      ),
    );
    return value ? this.dependencies.base64.decode(value) : new Uint8Array();
  }

  async writeCharacteristic(uuid: string, bytes: Uint8Array): Promise<void> {
    const value = this.dependencies.base64.encode(bytes);
    await this.runCall(`write ${uuid}`, () =>
      this.central.writeCharacteristicWithResponseForDevice(
        this.peripheralId,
        SERVICE_UUID,
        uuid,
        value,
      ),
    );
  }

  /** Subscribes to a characteristic for as long as `consumeQueue` runs. */
  async monitorCharacteristic<Result>(
    uuid: string,
    consumeQueue: (queue: NotificationQueue) => Promise<Result>,
  ): Promise<Result> {
    throwIfAborted(this.signal);
    const { base64, logger } = this.dependencies;
    logger.debug(`monitor ${uuid}`);
    const queue = new NotificationQueue();
    this.notifications = queue;
    const cancelQueue = () => queue.close(new TagError('cancelled'));
    this.signal.addEventListener('abort', cancelQueue);
    const subscription = this.central.monitorCharacteristicForDevice(
      this.peripheralId,
      SERVICE_UUID,
      uuid,
      (error, characteristic) => {
        if (error) queue.close(mapBleError(error));
        if (characteristic?.value) {
          queue.addChunk(base64.decode(characteristic.value));
        }
      },
    );
    try {
      return await consumeQueue(queue);
    } finally {
      cancelQueue();
      this.signal.removeEventListener('abort', cancelQueue);
      subscription.remove();
    }
  }

  private async runOptionalCall(
    name: string,
    startCall: () => Promise<unknown>,
  ): Promise<void> {
    try {
      await this.runCall(name, startCall);
    } catch (error) {
      if (!isTagLost(error) || !this.isOpen) throw error;
      this.dependencies.logger.warn(`${name} refused: ${String(error)}`);
    }
  }

  private async runCall<Result>(
    name: string,
    startCall: () => Promise<Result>,
    timeoutMs = CALL_TIMEOUT_MS,
  ): Promise<Result> {
    throwIfAborted(this.signal);
    const call = rejectOnAbort(startCall(), this.signal);
    return this.awaitCall(name, call, timeoutMs);
  }

  private async awaitCall<Result>(
    name: string,
    call: Promise<Result>,
    timeoutMs: number,
  ): Promise<Result> {
    this.dependencies.logger.debug(name);
    const timeoutError = new TagError(
      'tagLost',
      `${name} timed out after ${timeoutMs} ms`,
    );
    try {
      return await rejectOnTimeout(call, timeoutMs, timeoutError);
    } catch (error) {
      throw mapBleError(error);
    }
  }
}

import type {
  BleCentral,
  BleCharacteristic,
  BleDevice,
  BleListener,
  BleState,
} from '@haulfinch/tag-client';

import { FakeAdapterState } from './FakeAdapterState';
import { FakeBleError } from './FakeBleError';
import { type BleFault, FakeFaults } from './FakeFaults';
import { FakeLink } from './FakeLink';
import { FakeScan } from './FakeScan';
import type { FakeRadioOptions } from './linkModel';

const SYSTEM_CONNECT_TIMEOUT_MS = 30_000;

/** Replaces ble-plx's `BleManager`, with its calls and errors on each OS. */
export class FakeBleCentral implements BleCentral {
  private readonly adapterState: FakeAdapterState;
  private readonly scan: FakeScan;
  private readonly faults = new FakeFaults();
  private readonly links = new Map<string, FakeLink>();
  private readonly disconnectListeners = new Set<(id: string) => void>();
  private readonly monitorListeners = new Set<BleListener<BleCharacteristic>>();

  constructor(private readonly options: FakeRadioOptions) {
    this.adapterState = new FakeAdapterState(options);
    this.scan = new FakeScan(options, this.faults);
  }

  /** Counts pending connections too. */
  get connectionCount(): number {
    return this.links.size;
  }

  /** Counts the state, disconnect and monitor subscriptions that were not removed. */
  get listenerCount(): number {
    return (
      this.adapterState.listenerCount +
      this.disconnectListeners.size +
      this.monitorListeners.size
    );
  }

  /** Applies `fault` to the next `count` calls or advertisements that it can affect. */
  enableFault(fault: BleFault, count = Infinity): void {
    this.faults.setRemainingCount(fault, count);
  }

  disableFault(fault: BleFault): void {
    this.faults.setRemainingCount(fault, 0);
  }

  /** Adds advertisements of devices that are not tags. */
  setForeignAdvertisementRate(countPerSecond: number): void {
    this.scan.foreignAdvertisementsPerSecond = countPerSecond;
  }

  setState(state: BleState): void {
    if (state !== 'PoweredOn') {
      this.scan.suspend();
      this.dropConnections();
    }
    this.adapterState.setState(state);
  }

  dropConnections(): void {
    this.links.forEach(link =>
      link.close(new FakeBleError('deviceDisconnected')),
    );
  }

  onStateChange(listener: (state: BleState) => void, emitCurrentState = false) {
    return this.adapterState.addListener(listener, emitCurrentState);
  }

  /** Resolves even when the scan fails: the error goes to `listener`. */
  async startDeviceScan(
    _serviceUuids: null,
    options: { allowDuplicates?: boolean } | null,
    listener: BleListener<BleDevice>,
  ) {
    const allowDuplicates = options?.allowDuplicates ?? false;
    this.scan.start(listener, allowDuplicates, this.adapterState.getError());
  }

  async stopDeviceScan() {
    this.scan.stop();
  }

  async connectToDevice(id: string, options?: { timeout?: number }) {
    this.assertPoweredOn();
    if (this.links.has(id)) {
      if (this.options.os === 'ios')
        throw new FakeBleError('deviceAlreadyConnected');
      await this.cancelDeviceConnection(id);
    }
    const link = new FakeLink(id, this.options, this.faults, () => {
      this.links.delete(id);
      this.disconnectListeners.forEach(listener => listener(id));
    });
    this.links.set(id, link);
    await link.connect(options?.timeout ?? SYSTEM_CONNECT_TIMEOUT_MS);
    return link.getDevice();
  }

  async cancelDeviceConnection(id: string) {
    const link = this.links.get(id);
    if (!link) {
      throw new FakeBleError(
        this.options.os === 'android'
          ? 'deviceNotConnected'
          : 'operationCancelled',
      );
    }
    link.close(new FakeBleError('operationCancelled'));
  }

  /** Also fires after a failed connect, and after the phone's own disconnect. */
  onDeviceDisconnected(id: string, listener: (error: null) => void) {
    const filteredListener = (disconnectedId: string) => {
      if (disconnectedId === id) listener(null);
    };
    this.disconnectListeners.add(filteredListener);
    return {
      remove: () => void this.disconnectListeners.delete(filteredListener),
    };
  }

  async requestMTUForDevice(id: string, mtu: number) {
    const link = this.getLink(id);
    await link.requestMtu(mtu);
    return link.getDevice();
  }

  async requestConnectionPriorityForDevice(id: string, priority: number) {
    await this.getLink(id).requestPriority(priority);
  }

  async discoverAllServicesAndCharacteristicsForDevice(id: string) {
    const link = this.getLink(id);
    await link.discoverServices();
    return link.getDevice();
  }

  async characteristicsForDevice(id: string, serviceUuid: string) {
    return this.getServiceLink(id, serviceUuid).getCharacteristics();
  }

  async readCharacteristicForDevice(
    id: string,
    serviceUuid: string,
    uuid: string,
  ) {
    return this.getServiceLink(id, serviceUuid).readCharacteristic(uuid);
  }

  async writeCharacteristicWithResponseForDevice(
    id: string,
    serviceUuid: string,
    uuid: string,
    value: string,
  ) {
    await this.getServiceLink(id, serviceUuid).writeCharacteristic(uuid, value);
  }

  /** After `remove()`, `listener` can still get values, then error 2. */
  monitorCharacteristicForDevice(
    id: string,
    serviceUuid: string,
    uuid: string,
    listener: BleListener<BleCharacteristic>,
  ) {
    let isSubscribed = true;
    const emitResult: typeof listener = (error, characteristic) => {
      if (!isSubscribed) return;
      if (error) isSubscribed = false;
      listener(error, characteristic);
    };
    const emitError = (error: Error) => emitResult(error, null);

    Promise.resolve()
      .then(() => this.getServiceLink(id, serviceUuid))
      .then(link =>
        link.sendNotifications(uuid, emitResult, () => isSubscribed),
      )
      .catch(emitError);
    this.monitorListeners.add(emitResult);
    return {
      remove: () => {
        this.monitorListeners.delete(emitResult);
        void Promise.resolve(new FakeBleError('operationCancelled')).then(
          emitError,
        );
      },
    };
  }

  private assertPoweredOn(): void {
    const error = this.adapterState.getError();
    if (error) throw error;
  }

  private getLink(id: string): FakeLink {
    const link = this.links.get(id);
    if (!link) throw new FakeBleError('deviceNotConnected');
    return link;
  }

  private getServiceLink(id: string, serviceUuid: string): FakeLink {
    const link = this.getLink(id);
    if (!link.hasService(serviceUuid))
      throw new FakeBleError('serviceNotFound');
    return link;
  }
}

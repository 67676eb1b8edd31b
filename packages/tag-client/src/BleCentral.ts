import type { ScanOptions, State, Subscription } from 'react-native-ble-plx';

export type BleState = `${State}`;

export interface BleDevice {
  /** The `peripheralId`. */
  id: string;
  rssi: number | null;
  /** Base64. */
  manufacturerData: string | null;
}

export interface BleCharacteristic {
  /** Base64. */
  value: string | null;
}

export type BleListener<Value> = (
  error: Error | null,
  value: Value | null,
) => void;

/** The subset of ble-plx's `BleManager` that the tag client calls. */
export interface BleCentral {
  onStateChange(
    listener: (state: BleState) => void,
    emitCurrentState?: boolean,
  ): Subscription;
  startDeviceScan(
    serviceUuids: null,
    options: ScanOptions | null,
    listener: BleListener<BleDevice>,
  ): Promise<void>;
  stopDeviceScan(): Promise<void>;
  connectToDevice(
    peripheralId: string,
    options?: { timeout?: number },
  ): Promise<unknown>;
  cancelDeviceConnection(peripheralId: string): Promise<unknown>;
  onDeviceDisconnected(
    peripheralId: string,
    listener: () => void,
  ): Subscription;
  requestMTUForDevice(peripheralId: string, mtu: number): Promise<unknown>;
  requestConnectionPriorityForDevice(
    peripheralId: string,
    priority: number,
  ): Promise<unknown>;
  discoverAllServicesAndCharacteristicsForDevice(
    peripheralId: string,
  ): Promise<unknown>;
  characteristicsForDevice(
    peripheralId: string,
    serviceUuid: string,
  ): Promise<{ uuid: string; isNotifiable: boolean }[]>;
  readCharacteristicForDevice(
    peripheralId: string,
    serviceUuid: string,
    characteristicUuid: string,
  ): Promise<BleCharacteristic>;
  writeCharacteristicWithResponseForDevice(
    peripheralId: string,
    serviceUuid: string,
    characteristicUuid: string,
    base64Value: string,
  ): Promise<unknown>;
  monitorCharacteristicForDevice(
    peripheralId: string,
    serviceUuid: string,
    characteristicUuid: string,
    listener: BleListener<BleCharacteristic>,
  ): Subscription;
}

// Values of ble-plx's enums. Importing the enums would load its native module.
export const LOW_LATENCY_SCAN_MODE = 2;
export const HIGH_CONNECTION_PRIORITY = 1;
export const BLE_ERROR_CODES = {
  operationCancelled: 2,
  operationTimedOut: 3,
  bluetoothUnsupported: 100,
  bluetoothUnauthorized: 101,
  bluetoothPoweredOff: 102,
  bluetoothInUnknownState: 103,
  bluetoothResetting: 104,
  deviceDisconnected: 201,
  deviceAlreadyConnected: 203,
  deviceNotConnected: 205,
  deviceMtuChangeFailed: 206,
  serviceNotFound: 302,
  characteristicWriteFailed: 401,
  characteristicReadFailed: 402,
  characteristicNotifyChangeFailed: 403,
  scanStartFailed: 600,
  locationServicesDisabled: 601,
} as const;

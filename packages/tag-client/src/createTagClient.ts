import type { BleCentral } from './BleCentral';
import { observeBluetoothState } from './bluetoothState';
import { OperationQueue } from './connection/OperationQueue';
import type { TagClientOptions } from './dependencies';
import { applyConfiguration } from './operations/applyConfiguration';
import { calibrateSensor } from './operations/calibrateSensor';
import { readOut } from './operations/readOut';
import { createScanner } from './scanner/createScanner';
import type { TagClient } from './types';

export function createTagClient(clientOptions: TagClientOptions): TagClient {
  let central: BleCentral | undefined;
  const getCentral = () => (central ??= clientOptions.createBleCentral());
  const dependencies = { ...clientOptions, getCentral };
  const { scanner, findPeripheralId, clearFlags } = createScanner(dependencies);
  const queue = new OperationQueue({ ...dependencies, findPeripheralId });

  return {
    scanner,

    onBluetoothStateChange: listener =>
      observeBluetoothState(getCentral(), listener),

    async readOut(deviceId, sink, options) {
      await queue.runOperation(
        { ...options, name: 'readOut', deviceId },
        operation => readOut(operation, sink),
      );
    },

    async configure(deviceId, configuration, sink, options) {
      const info = await queue.runOperation(
        { ...options, name: 'configure', deviceId },
        operation => applyConfiguration(operation, configuration, sink),
      );
      clearFlags(deviceId);
      return info;
    },

    calibrate: (deviceId, options) =>
      queue.runOperation(
        { ...options, name: 'calibrate', deviceId },
        calibrateSensor,
      ),
  };
}

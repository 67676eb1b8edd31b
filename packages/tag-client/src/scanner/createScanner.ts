import type { BleDevice } from '../BleCentral';
import type { Dependencies } from '../dependencies';
import { TagError } from '../TagError';
import type { Scanner } from '../types';
import { rejectOnAbort, rejectOnTimeout } from '../waiting';
import { createAdvertisementDecoder } from './createAdvertisementDecoder';
import { ScanController } from './ScanController';
import { SightingStore } from './SightingStore';

const LOOKUP_TIMEOUT_MS = 10_000;

export function createScanner(dependencies: Dependencies) {
  const decodeAdvertisement = createAdvertisementDecoder(dependencies.base64);
  const store = new SightingStore();
  const controller = new ScanController(dependencies, handleDevice);
  /** Resolves with the `peripheralId`; keyed by `deviceId`. */
  const pendingLookups = new Map<string, (peripheralId: string) => void>();
  let isStarted = false;

  function handleDevice(device: BleDevice): void {
    const advertisement = decodeAdvertisement(device.manufacturerData);
    if (!advertisement) return;
    store.recordAdvertisement(advertisement, device);
    pendingLookups.get(advertisement.deviceId)?.(device.id);
  }

  function updateScan(): void {
    controller.setEnabled(isStarted || pendingLookups.size > 0);
  }

  /** Scans for a tag that has no sighting, also while the scanner is stopped. */
  async function findPeripheralId(
    deviceId: string,
    signal: AbortSignal,
  ): Promise<string> {
    const peripheralId = store.getPeripheralId(deviceId);
    if (peripheralId) return peripheralId;

    const lookup = new Promise<string>(resolve => {
      pendingLookups.set(deviceId, resolve);
    });
    updateScan();
    try {
      return await rejectOnTimeout(
        rejectOnAbort(lookup, signal),
        LOOKUP_TIMEOUT_MS,
        new TagError(
          'tagLost',
          `no advertisement within ${LOOKUP_TIMEOUT_MS} ms`,
        ),
      );
    } finally {
      pendingLookups.delete(deviceId);
      updateScan();
    }
  }

  const scanner: Scanner = {
    start() {
      isStarted = true;
      updateScan();
    },
    stop() {
      isStarted = false;
      updateScan();
    },
    isFailing: () => controller.isFailing(),
    getSightings: () => store.getSightings(),
    onSighting: listener => store.onSighting(listener),
  };

  return {
    scanner,
    findPeripheralId,
    clearFlags: (deviceId: string) => store.clearFlags(deviceId),
  };
}

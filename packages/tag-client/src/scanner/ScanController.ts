import { MINUTE_MS, SECOND_MS } from '@haulfinch/data';

import { type BleDevice, LOW_LATENCY_SCAN_MODE } from '../BleCentral';
import { observeBluetoothState } from '../bluetoothState';
import type { Dependencies } from '../dependencies';
import { mapBleError } from '../TagError';
import type { Unsubscribe } from '../types';

/** Android silences a long scan: after 10 min on Android 14. */
const RESTART_INTERVAL_MS = 4 * MINUTE_MS;
const RETRY_DELAY_MS = 5 * SECOND_MS;
const FAILURE_WINDOW_MS = 20 * SECOND_MS;
// Android rejects a sixth scan start within 30 s. Five immediate starts would
// block the next for up to 30 s, so only two are immediate and the others are
// spaced: six starts then span at least 4 × 8 s, and none waits over 8 s.
const IMMEDIATE_START_COUNT = 2;
const START_SPACING_MS = 8 * SECOND_MS;
const START_WINDOW_MS = 32 * SECOND_MS;

const SCAN_OPTIONS = { allowDuplicates: true, scanMode: LOW_LATENCY_SCAN_MODE };

/** The one owner of the system's scan: a second start would leak a listener. */
export class ScanController {
  private unsubscribeState: Unsubscribe | null = null;
  private isScanning = false;
  private startTimesMs: number[] = [];
  private failureTimesMs: number[] = [];
  private timer: ReturnType<typeof setTimeout> | null = null;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly onDevice: (device: BleDevice) => void,
  ) {}

  /** While enabled, the scan runs whenever Bluetooth is powered on. */
  setEnabled(isEnabled: boolean): void {
    if (!isEnabled) {
      this.unsubscribeState?.();
      this.unsubscribeState = null;
      this.stopScan();
      return;
    }
    const central = this.dependencies.getCentral();
    this.unsubscribeState ??= observeBluetoothState(central, state => {
      if (state !== 'poweredOn') this.stopScan();
      else if (!this.isScanning) this.startScan();
    });
  }

  isFailing(): boolean {
    const recentFailures = this.failureTimesMs.filter(
      timeMs => Math.abs(Date.now() - timeMs) < FAILURE_WINDOW_MS,
    );
    return recentFailures.length > 1;
  }

  private startScan(): void {
    this.stopScan();
    const delayMs = this.getStartDelayMs();
    if (delayMs > 0) {
      this.scheduleStart(delayMs);
      return;
    }

    this.dependencies.logger.debug('scan: starting');
    this.isScanning = true;
    this.startTimesMs = [...this.startTimesMs, Date.now()].slice(
      -IMMEDIATE_START_COUNT,
    );
    this.scheduleStart(RESTART_INTERVAL_MS);
    // No UUID filter: a tag's advertisement has no room for its service UUID.
    this.dependencies
      .getCentral()
      .startDeviceScan(null, SCAN_OPTIONS, (error, device) => {
        if (error) this.handleFailure(error);
        else if (device) this.onDevice(device);
      })
      .catch((error: unknown) => this.handleFailure(error));
  }

  private stopScan(): void {
    if (this.timer !== null) clearTimeout(this.timer);
    if (!this.isScanning) return;
    this.isScanning = false;
    this.dependencies
      .getCentral()
      .stopDeviceScan()
      .catch((error: unknown) => this.logError(error));
  }

  private handleFailure(error: unknown): void {
    this.logError(error);
    if (!this.isScanning) return;
    this.failureTimesMs = [...this.failureTimesMs.slice(-1), Date.now()];
    this.stopScan();
    this.scheduleStart(RETRY_DELAY_MS);
  }

  private scheduleStart(delayMs: number): void {
    this.timer = setTimeout(() => this.startScan(), delayMs);
  }

  private getStartDelayMs(): number {
    if (this.dependencies.os === 'ios') return 0;
    const startAgesMs = this.startTimesMs
      .map(startTimeMs => Date.now() - startTimeMs)
      // An age is negative after the phone's clock was set back.
      .filter(ageMs => ageMs >= 0 && ageMs < START_WINDOW_MS);
    if (startAgesMs.length < IMMEDIATE_START_COUNT) return 0;
    return START_SPACING_MS - Math.min(...startAgesMs);
  }

  private logError(error: unknown): void {
    this.dependencies.logger.warn(`scan: ${mapBleError(error).message}`);
  }
}

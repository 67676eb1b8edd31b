/** What phones do only sometimes. An enabled fault applies on either OS. */
export type BleFault =
  /** The scan's listener gets error 600. */
  | 'scanStartFailed'
  /** The scan's listener gets error 601, as on Android 11 and older. */
  | 'locationOff'
  /** A tag's advertisement has RSSI 127, as on iOS. */
  | 'unknownRssi'
  /** A tag's advertisement has no manufacturer data. */
  | 'nullManufacturerData'
  /** For 30 s after a configuration write, advertisements have the old flags. */
  | 'staleFlags'
  /** The connect call rejects with error 201, as on Android. */
  | 'gattError133'
  /** The connect call ignores its timeout and its cancellation. */
  | 'connectNeverSettles'
  /** The MTU stays at 23. On Android, its request rejects with error 206. */
  | 'mtuRefused'
  /** Enabling notifications fails with error 403. */
  | 'notifyError403'
  /**
   * The tag disconnects after its end marker. That disconnect, or an earlier
   * one, discards one connection interval of notifications, as on Android.
   */
  | 'notificationsDiscarded';

export class FakeFaults {
  private readonly remainingCounts = new Map<BleFault, number>();

  setRemainingCount(fault: BleFault, count: number): void {
    this.remainingCounts.set(fault, count);
  }

  /** Returns whether `fault` occurs now, and counts the occurrence. */
  consumeFault(fault: BleFault): boolean {
    const remainingCount = this.remainingCounts.get(fault) ?? 0;
    if (remainingCount <= 0) return false;
    this.remainingCounts.set(fault, remainingCount - 1);
    return true;
  }
}

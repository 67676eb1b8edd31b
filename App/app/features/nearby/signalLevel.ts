/** The level of a signal weaker than −95 dBm. */
export const WEAK_SIGNAL_LEVEL = 1;

export const SIGNAL_LEVELS = [1, 2, 3, 4];

/** The number of signal bars: 0 while the phone has reported no RSSI. */
export function getSignalLevel(rssiDbm: number | null): number {
  if (rssiDbm === null) return 0;
  if (rssiDbm < -95) return WEAK_SIGNAL_LEVEL;
  if (rssiDbm < -85) return 2;
  return rssiDbm < -72 ? 3 : 4;
}

import { isSightingStale } from '@app/features/scanning/isSightingStale';
import {
  selectScanBlocker,
  selectSighting,
} from '@app/features/scanning/selectors';
import { selectCycleAtMs } from '@app/features/scanning/slice';
import type { RootState } from '@app/redux/types';

/** Tells the user why no Bluetooth operation can start on the tag, if none can. */
export function selectUnavailableReason(
  state: RootState,
  deviceId: string,
): string | null {
  const blocker = selectScanBlocker(state);
  if (blocker === 'bluetoothOff')
    return 'Turn on Bluetooth to read out, configure or calibrate.';
  if (blocker) return "This phone isn't scanning for tags. Nearby shows why.";

  const sighting = selectSighting(state, deviceId);
  if (sighting && !isSightingStale(sighting, selectCycleAtMs(state)))
    return null;
  return 'Out of range. Move within 30 m to read out, configure or calibrate.';
}

import { SECOND_MS } from '@haulfinch/data';
import type { Sighting } from '@haulfinch/tag-client';

import type { AppListenerApi } from '@app/redux/addStateEffect';

import { scanCycleCompleted, searchingChanged, tagsDiscovered } from './slice';

const SCAN_CYCLE_MS = 10 * SECOND_MS;

/** Tags that are discovered together reach the store in one action. */
const DISCOVERY_DELAY_MS = 500;

/** The first cycle is short: long enough for every tag to advertise twice. */
const SEARCH_DURATION_MS = 3 * SECOND_MS;

/**
 * Scans until the returned function is called. Advertisements arrive hundreds
 * of times a second, so the store gets only discoveries and each cycle's list.
 */
export function startScan({ dispatch, extra }: AppListenerApi): () => void {
  const { scanner } = extra.tagClient;
  const discoveries: Sighting[] = [];
  let discoveryTimer: ReturnType<typeof setTimeout> | undefined;

  function completeCycle() {
    const sightings = scanner.getSightings();
    dispatch(
      scanCycleCompleted({
        sightings,
        nowMs: Date.now(),
        isScanFailing: scanner.isFailing(),
      }),
    );
  }

  const unsubscribe = scanner.onSighting(sighting => {
    // A configuration write clears the flags, which its result screen displays.
    if (extra.runningOperations.has(sighting.deviceId))
      dispatch(tagsDiscovered([sighting]));
    discoveries.push(sighting);
    if (discoveries.length > 1) return;
    discoveryTimer = setTimeout(
      () => dispatch(tagsDiscovered(discoveries.splice(0))),
      DISCOVERY_DELAY_MS,
    );
  });
  const cycleTimer = setInterval(completeCycle, SCAN_CYCLE_MS);
  const searchTimer = setTimeout(() => {
    completeCycle();
    dispatch(searchingChanged(false));
  }, SEARCH_DURATION_MS);
  dispatch(searchingChanged(true));
  // Drops the tags that expired while the scan was paused.
  completeCycle();
  scanner.start();

  return () => {
    scanner.stop();
    unsubscribe();
    clearInterval(cycleTimer);
    clearTimeout(searchTimer);
    clearTimeout(discoveryTimer);
  };
}

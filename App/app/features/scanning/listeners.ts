import { SECOND_MS } from '@haulfinch/data';

import { selectSession } from '@app/features/auth/slice';
import { selectPermissionGrants } from '@app/features/permissions/slice';
import { addStateEffect, type AppListenerApi } from '@app/redux/addStateEffect';
import { selectIsForeground } from '@app/redux/deviceSlice';
import type { AppStartListening, RootState } from '@app/redux/types';

import { sightingsUpdated } from './slice';

const SCAN_CYCLE_MS = 10 * SECOND_MS;

/** Tags that are discovered together reach the store in one action. */
const DISCOVERY_DELAY_MS = 500;

export function addScanningListeners(startListening: AppStartListening): void {
  addStateEffect(startListening, selectShouldScan, startScan);
}

function selectShouldScan(state: RootState): boolean {
  return (
    selectSession(state) !== null &&
    selectIsForeground(state) &&
    selectPermissionGrants(state)?.hasBluetooth === true
  );
}

function startScan({ dispatch, extra }: AppListenerApi): () => void {
  const { scanner } = extra.tagClient;
  let discoveryTimer: ReturnType<typeof setTimeout> | undefined;

  function publishSightings() {
    clearTimeout(discoveryTimer);
    discoveryTimer = undefined;
    dispatch(sightingsUpdated(scanner.getSightings()));
  }

  const unsubscribe = scanner.onSighting(() => {
    discoveryTimer ??= setTimeout(publishSightings, DISCOVERY_DELAY_MS);
  });
  const cycleTimer = setInterval(publishSightings, SCAN_CYCLE_MS);
  scanner.start();

  return () => {
    scanner.stop();
    unsubscribe();
    clearInterval(cycleTimer);
    clearTimeout(discoveryTimer);
  };
}

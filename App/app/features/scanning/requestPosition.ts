import { MAX_POSITION_AGE_MS, type PhonePosition } from '@haulfinch/data';

import { selectPermissionGrants } from '@app/features/permissions/slice';
import type { AppThunk } from '@app/redux/types';

// Each list waits 5 s in all. High accuracy on Android means GPS alone, which
// fails under a roof and under the approximate permission.
const PRECISE_ATTEMPTS = [
  { enableHighAccuracy: true, timeoutMs: 3500 },
  { enableHighAccuracy: false, timeoutMs: 1500 },
];
const APPROXIMATE_ATTEMPTS = [{ enableHighAccuracy: false, timeoutMs: 5000 }];

/** Resolves to the phone's position, or to null when it is unknown. */
export function requestPosition(): AppThunk<Promise<PhonePosition | null>> {
  return async (_dispatch, getState, { services, logger }) => {
    const grants = selectPermissionGrants(getState());
    if (!grants?.hasLocation) return null;

    const attempts = grants.hasPreciseLocation
      ? PRECISE_ATTEMPTS
      : APPROXIMATE_ATTEMPTS;
    for (const attempt of attempts) {
      try {
        return await services.location.getCurrentPosition({
          ...attempt,
          maxAgeMs: MAX_POSITION_AGE_MS,
        });
      } catch (error) {
        logger.warn(`Position request failed: ${String(error)}`);
      }
    }
    return null;
  };
}

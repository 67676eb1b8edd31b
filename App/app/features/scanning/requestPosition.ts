import {
  MAX_POSITION_AGE_MS,
  type PhonePosition,
  SECOND_MS,
} from '@haulfinch/data';

import { selectPermissionGrants } from '@app/features/permissions/slice';
import type { AppThunk } from '@app/redux/types';

const POSITION_TIMEOUT_MS = 5 * SECOND_MS;

/** Resolves to the phone's position, or to null when it is unknown. */
export function requestPosition(): AppThunk<Promise<PhonePosition | null>> {
  return async (_dispatch, getState, { services, logger }) => {
    const grants = selectPermissionGrants(getState());
    if (!grants?.hasLocation) return null;
    try {
      return await services.location.getCurrentPosition({
        // Android fails a high-accuracy request under approximate permission.
        enableHighAccuracy: grants.hasPreciseLocation,
        timeoutMs: POSITION_TIMEOUT_MS,
        maxAgeMs: MAX_POSITION_AGE_MS,
      });
    } catch (error) {
      logger.warn(`Position request failed: ${String(error)}`);
      return null;
    }
  };
}

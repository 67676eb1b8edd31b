import { MAX_POSITION_AGE_MS, type PhonePosition } from '@haulfinch/data';

import { requestPosition } from '@app/features/scanning/requestPosition';
import type { AppThunk } from '@app/redux/types';

/**
 * Requests the position at once, beside the transfer. The returned function
 * requests it again when a long transfer has made it too old.
 */
export function createPositionSource(): AppThunk<
  () => Promise<PhonePosition | null>
> {
  return dispatch => {
    let request = dispatch(requestPosition());
    return async () => {
      const position = await request;
      if (
        position &&
        Date.now() - Date.parse(position.recordedAt) > MAX_POSITION_AGE_MS
      ) {
        request = dispatch(requestPosition());
      }
      return request;
    };
  };
}

import { eventTargetSchema } from '@app/features/events/eventTarget';
import type { AppThunk } from '@app/redux/types';

import { pressedTargetChanged } from './slice';

/** A tap can launch the app, so the target waits in the store for the navigator. */
export function handleNotificationPress(payload: string): AppThunk {
  return dispatch => {
    const target = eventTargetSchema.safeParse(JSON.parse(payload));
    if (target.success) dispatch(pressedTargetChanged(target.data));
  };
}

import { MINUTE_MS } from '@haulfinch/data';

import type { AppThunk } from '@app/redux/types';
import type { NotificationContent } from '@app/services/types';

import { selectHasNotificationsEnabled } from './selectors';
import { soundPlayed } from './slice';

const MIN_SOUND_INTERVAL_MS = MINUTE_MS;

/** Anything but an update sounds, at most once a minute. */
export function displayNotification(
  content: Omit<NotificationContent, 'isAudible'>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (!selectHasNotificationsEnabled(getState())) return;
    const nowMs = Date.now();
    const sinceLastSoundMs = Math.abs(nowMs - getState().alerts.lastSoundAtMs);
    const isAudible =
      !content.isUpdate && sinceLastSoundMs >= MIN_SOUND_INTERVAL_MS;
    if (isAudible) dispatch(soundPlayed(nowMs));
    await services.notifications.display({ ...content, isAudible });
  };
}

import {
  describeMeasurement,
  describePosition,
  MINUTE_MS,
  type Timestamp,
} from '@haulfinch/data';

import type { EventTarget } from '@app/features/events/eventTarget';
import type { AppThunk } from '@app/redux/types';
import type { NotificationContent } from '@app/services/types';
import { formatDateTime } from '@app/utils/timeText';

import { selectHasNotificationsEnabled } from './selectors';
import { soundPlayed } from './slice';

const MIN_SOUND_INTERVAL_MS = MINUTE_MS;

interface ViolationReport extends EventTarget {
  deviceId: string;
  tagName: string;
  /** Starts the body: "Outside the limits". */
  statusText: string;
  startedAt: Timestamp;
  isUpdate: boolean;
}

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

/** A tag has one notification, whether this phone or the server reports it. */
export function displayViolation(
  report: ViolationReport,
): AppThunk<Promise<void>> {
  const { tagId, event } = report;
  const timeText = event.hasInvalidClock
    ? '(tag clock wrong)'
    : `since ${formatDateTime(report.startedAt)}`;
  return displayNotification({
    id: report.deviceId,
    title: `${report.tagName} — ${describeMeasurement(event)}`,
    body: `${report.statusText} ${timeText} · ${describePosition(event)}`,
    isUpdate: report.isUpdate,
    payload: JSON.stringify({ tagId, event } satisfies EventTarget),
  });
}

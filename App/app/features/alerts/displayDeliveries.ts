import {
  type AlertDelivery,
  describeMeasurement,
  MINUTE_MS,
  pickConditionEvent,
} from '@haulfinch/data';

import type { AppThunk } from '@app/redux/types';
import { formatCount } from '@app/utils/formatCount';
import { describeEventTime } from '@app/utils/timeText';

import { deliveriesDisplayed, soundPlayed } from './slice';

const MIN_SOUND_INTERVAL_MS = MINUTE_MS;

/** Shows one notification per tag. Resolves to false if the system hides them. */
export function displayDeliveries(
  deliveries: AlertDelivery[],
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    if (!(await services.notifications.canDisplay())) return false;

    const displayedIds = new Set(getState().alerts.displayedDeliveryIds);
    const newDeliveries = deliveries.filter(({ id }) => !displayedIds.has(id));
    for (const delivery of mergeDeliveriesByTag(newDeliveries)) {
      await dispatch(displayDelivery(delivery));
    }
    dispatch(deliveriesDisplayed(newDeliveries.map(({ id }) => id)));
    return true;
  };
}

/** Keeps each tag's worst delivery, made audible if any of the tag's is. */
function mergeDeliveriesByTag(deliveries: AlertDelivery[]): AlertDelivery[] {
  const deliveriesByTagId = new Map<string, AlertDelivery>();
  for (const delivery of deliveries) {
    const previous = deliveriesByTagId.get(delivery.tagId);
    const isAudible = delivery.isAudible || previous?.isAudible === true;
    const isPreviousWorse =
      previous &&
      pickConditionEvent(delivery.event, previous.event) === previous.event;
    deliveriesByTagId.set(delivery.tagId, {
      ...(isPreviousWorse ? previous : delivery),
      isAudible,
    });
  }
  return [...deliveriesByTagId.values()];
}

function displayDelivery(delivery: AlertDelivery): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const nowMs = Date.now();
    const sinceLastSoundMs = Math.abs(nowMs - getState().alerts.lastSoundAtMs);
    const isAudible =
      delivery.isAudible && sinceLastSoundMs >= MIN_SOUND_INTERVAL_MS;

    await services.notifications.display({
      id: delivery.deviceId,
      title: `${delivery.tagName} — ${describeMeasurement(delivery.event)}`,
      body: `${describeEventTime(delivery.event)} · ${formatCount(delivery.incidentViolationCount, 'reading')} outside the limits`,
      isUpdate: !delivery.isAudible,
      isAudible,
    });
    if (isAudible) dispatch(soundPlayed({ playedAtMs: nowMs }));
  };
}

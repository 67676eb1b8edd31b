import {
  type AlertDelivery,
  pickConditionEvent,
  type PushDelivery,
} from '@haulfinch/data';

import { selectNotificationStatus } from '@app/features/permissions/slice';
import { checkPermissions } from '@app/features/permissions/thunks';
import type { AppThunk, RootState } from '@app/redux/types';

import { displayViolation } from './displayNotification';
import { selectLocalIncident } from './incidentsSlice';
import { deliveriesDisplayed, testReceived } from './slice';

const STATUS_TEXTS: Record<AlertDelivery['kind'], string> = {
  opened: 'Outside the limits',
  updated: 'Outside the limits',
  reopened: 'Worse than acknowledged. Outside the limits',
  reminder: 'Not acknowledged yet. Outside the limits',
};

const TEST_NOTIFICATION = {
  id: 'test',
  title: 'Test notification',
  body: 'Alerts reach this phone.',
  isUpdate: false,
  isAudible: true,
};

/** Shows one notification per tag. Resolves to false if the system hides them. */
export function displayDeliveries(
  deliveries: PushDelivery[],
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    await dispatch(checkPermissions());
    if (selectNotificationStatus(getState()) !== 'enabled') return false;

    const displayedIds = new Set(getState().alerts.displayedDeliveryIds);
    const newDeliveries = deliveries.filter(({ id }) => !displayedIds.has(id));
    const alertDeliveries = newDeliveries.filter(
      delivery => delivery.kind !== 'test',
    );
    for (const delivery of pickDeliveryPerTag(getState(), alertDeliveries)) {
      await dispatch(
        displayViolation({
          ...delivery,
          statusText: STATUS_TEXTS[delivery.kind],
          startedAt: delivery.incidentStartedAt,
          isUpdate: isKnownToUser(getState(), delivery),
        }),
      );
    }
    if (newDeliveries.some(({ kind }) => kind === 'test')) {
      await services.notifications.display(TEST_NOTIFICATION);
      dispatch(testReceived(Date.now()));
    }
    dispatch(deliveriesDisplayed(newDeliveries.map(({ id }) => id)));
    return true;
  };
}

/** Prefers what the user does not know yet, and then the worse event. */
function pickDeliveryPerTag(state: RootState, deliveries: AlertDelivery[]) {
  function hasPrecedence(delivery: AlertDelivery, other: AlertDelivery) {
    const isKnown = isKnownToUser(state, delivery);
    if (isKnown !== isKnownToUser(state, other)) return !isKnown;
    return pickConditionEvent(other.event, delivery.event) === delivery.event;
  }

  const deliveriesByTagId = new Map<string, AlertDelivery>();
  for (const delivery of deliveries) {
    const other = deliveriesByTagId.get(delivery.tagId);
    if (!other || hasPrecedence(delivery, other))
      deliveriesByTagId.set(delivery.tagId, delivery);
  }
  return deliveriesByTagId.values();
}

/** True for an update, and for a violation that this phone itself reported. */
function isKnownToUser(
  state: RootState,
  { kind, deviceId, event }: AlertDelivery,
): boolean {
  if (kind !== 'opened') return kind === 'updated';
  const incident = selectLocalIncident(state, deviceId, event.sensor);
  if (!incident) return false;
  return (
    incident.startedAt <= event.occurredAt &&
    event.occurredAt <= incident.endedAt
  );
}

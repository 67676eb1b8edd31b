import type { AlertDelivery, PushDelivery } from '@haulfinch/data';

import { selectNotificationStatus } from '@app/features/permissions/slice';
import { checkPermissions } from '@app/features/permissions/thunks';
import type { AppThunk, RootState } from '@app/redux/types';

import { displayViolations } from './displayViolations';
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
    const reports = newDeliveries
      .filter(delivery => delivery.kind !== 'test')
      .map(delivery => ({
        ...delivery,
        statusText: STATUS_TEXTS[delivery.kind],
        startedAt: delivery.incidentStartedAt,
        isUpdate: isKnownToUser(getState(), delivery),
      }));
    await dispatch(displayViolations(reports));
    if (newDeliveries.some(({ kind }) => kind === 'test')) {
      await services.notifications.display(TEST_NOTIFICATION);
      dispatch(testReceived(Date.now()));
    }
    dispatch(deliveriesDisplayed(newDeliveries.map(({ id }) => id)));
    return true;
  };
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

import type { AlertDelivery } from '../contracts/push';
import { getThresholdExcess } from '../rules/thresholds';
import type { Incident } from '../schemas/alert';
import type { User } from '../schemas/user';
import type { GroupingResult } from './groupViolations';
import { isEscalation } from './incidentRules';
import type { Violation } from './types';

/** What every recipient is told about one alert. */
export interface PlannedNotification {
  alertId: string;
  kind: AlertDelivery['kind'];
  /** Null unless `kind` is `reopened`. */
  escalationEventId: string | null;
}

interface AcknowledgementState extends Pick<Incident, 'id' | 'isOpen'> {
  acknowledgement: Pick<Incident, 'lowestValue' | 'highestValue'> | null;
}

export function isAlertRecipient(user: User): boolean {
  return user.role === 'manager' && user.hasNotificationsEnabled;
}

/** The worst violation that reopens each acknowledged incident, by incident id. */
export function findEscalations(
  { alerts, violationsByAlertId }: GroupingResult,
  storedIncidents: readonly AcknowledgementState[],
): Map<string, Violation> {
  const acknowledgements = new Map(
    storedIncidents
      .filter(incident => !incident.isOpen)
      .map(incident => [incident.id, incident.acknowledgement]),
  );
  const escalations = new Map<string, Violation>();
  for (const { id, incidentId } of alerts) {
    const acknowledgement = acknowledgements.get(incidentId);
    if (!acknowledgement) continue;
    for (const violation of violationsByAlertId.get(id) ?? []) {
      if (!isEscalation(violation, acknowledgement)) continue;
      const worst = escalations.get(incidentId);
      if (!worst || getThresholdExcess(violation) > getThresholdExcess(worst)) {
        escalations.set(incidentId, violation);
      }
    }
  }
  return escalations;
}

/** One notification per new alert. A reopening notifies even without one. */
export function planNotifications(
  { alerts, openedAlerts }: GroupingResult,
  escalations: ReadonlyMap<string, Violation>,
): PlannedNotification[] {
  const notifications = new Map<string, PlannedNotification>();
  for (const { alertId, isAudible } of openedAlerts) {
    const kind = isAudible ? 'opened' : 'updated';
    notifications.set(alertId, { alertId, kind, escalationEventId: null });
  }

  // The last alert reports the reopening, so no silent update replaces it.
  const lastAlertIds = new Map(
    alerts.map(alert => [alert.incidentId, alert.id]),
  );
  for (const [incidentId, alertId] of lastAlertIds) {
    const escalationEventId = escalations.get(incidentId)?.id;
    if (!escalationEventId) continue;
    notifications.set(alertId, {
      alertId,
      kind: 'reopened',
      escalationEventId,
    });
  }
  return Array.from(notifications.values());
}

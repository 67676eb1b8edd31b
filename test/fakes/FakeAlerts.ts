import { v7 as createUuid } from 'uuid';

import {
  type Alert,
  type AlertRecord,
  alertSchema,
  getCurrentTimestamp,
  groupViolations,
  type IncidentRecord,
  type SensorEvent,
  type Tag,
} from '@haulfinch/data';

type Scoped<Record> = Record & { tagId: string; configuredAt: string };

/** One organisation's alerts. Nothing delivers them, so they stay `pending`. */
export class FakeAlerts {
  private readonly alerts = new Map<
    string,
    Scoped<AlertRecord> & { createdAt: string }
  >();
  private readonly incidents = new Map<string, Scoped<IncidentRecord>>();

  raiseAlerts(tag: Tag, insertedEvents: SensorEvent[]): void {
    const violations = insertedEvents.filter(event => event.isViolation);
    const scope = { tagId: tag.id, configuredAt: tag.configuredAt };
    const isInScope = ({ tagId, configuredAt }: typeof scope) =>
      tagId === tag.id && configuredAt === tag.configuredAt;

    const { alerts, incidents } = groupViolations(violations, {
      storedAlerts: [...this.alerts.values()].filter(isInScope),
      storedIncidents: [...this.incidents.values()].filter(isInScope),
      loggingIntervalS: tag.loggingIntervalS,
      nowMs: Date.now(),
      createId: createUuid,
    });
    for (const incident of incidents) {
      this.incidents.set(incident.id, { ...incident, ...scope });
    }
    for (const alert of alerts) {
      const createdAt =
        this.alerts.get(alert.id)?.createdAt ?? getCurrentTimestamp();
      this.alerts.set(alert.id, { ...alert, ...scope, createdAt });
    }
  }

  /** Newest first. */
  listAlerts(): Alert[] {
    return [...this.alerts.values()]
      .map(alert =>
        alertSchema.parse({ ...alert, status: 'pending', sentAt: null }),
      )
      .reverse();
  }
}

import type { Sensor } from '../schemas/sensor';
import { type Timestamp, toTimestamp } from '../time';
import { assignToAlerts } from './assignToAlerts';
import { getIncidentGapMs } from './incidentRules';
import type {
  AlertRecord,
  IncidentRecord,
  Violation,
  ViolationSummary,
} from './types';
import {
  getGroupingTime,
  mergeSummaries,
  pickWorstViolation,
} from './violationSummary';

interface GroupingContext {
  /** Of the tag's current configuration, within `getGroupingRange`. */
  storedAlerts: readonly AlertRecord[];
  /** Of the tag's current configuration, overlapping `getGroupingRange`. */
  storedIncidents: readonly IncidentRecord[];
  loggingIntervalS: number;
  nowMs: number;
  createId: () => string;
}

interface OpenedAlert {
  alertId: string;
  /** True when the alert opens its incident. */
  isAudible: boolean;
}

export interface GroupingResult {
  /** The alerts that are new or changed. */
  alerts: AlertRecord[];
  /** The incidents that are new or changed. */
  incidents: IncidentRecord[];
  openedAlerts: OpenedAlert[];
  /** The violations that each of `alerts` has gained. */
  violationsByAlertId: Map<string, Violation[]>;
}

/** The period whose alerts and incidents non-empty `violations` can join. */
export function getGroupingRange(
  violations: readonly Violation[],
  loggingIntervalS: number,
  nowMs: number,
): { from: Timestamp; to: Timestamp } {
  const timesMs = violations.map(violation =>
    Date.parse(getGroupingTime(violation, nowMs)),
  );
  const gapMs = getIncidentGapMs(loggingIntervalS);
  return {
    from: toTimestamp(Math.min(...timesMs) - gapMs),
    to: toTimestamp(Math.max(...timesMs) + gapMs),
  };
}

/** Groups one tag's newly stored `violations` into alerts and incidents. */
export function groupViolations(
  violations: readonly Violation[],
  context: GroupingContext,
): GroupingResult {
  const { storedAlerts, storedIncidents, nowMs, createId } = context;
  const assignments = assignToAlerts(violations, storedAlerts, nowMs);
  const incidents = new Map(
    storedIncidents.map(incident => [incident.id, incident]),
  );
  const alerts: AlertRecord[] = [];
  const openedAlerts: OpenedAlert[] = [];
  const violationsByAlertId = new Map<string, Violation[]>();

  // Stored alerts go first: they extend the incidents that new alerts can join.
  for (const assignment of assignments) {
    const { storedAlert, summary } = assignment;
    if (!storedAlert) continue;
    const incident = incidents.get(storedAlert.incidentId);
    if (!incident) {
      throw new Error(
        `storedIncidents lacks incident ${storedAlert.incidentId}`,
      );
    }
    incidents.set(incident.id, {
      ...incident,
      ...mergeSummaries(incident, summary),
    });
    alerts.push({
      ...storedAlert,
      ...pickWorstViolation(storedAlert, summary),
      violationCount: storedAlert.violationCount + summary.violationCount,
    });
    violationsByAlertId.set(storedAlert.id, assignment.violations);
  }

  const gapMs = getIncidentGapMs(context.loggingIntervalS);
  let candidates = Array.from(incidents.values());
  for (const assignment of assignments) {
    const { storedAlert, eventId, summary } = assignment;
    if (storedAlert) continue;
    const fromMs = Date.parse(summary.startedAt) - gapMs;
    const toMs = Date.parse(summary.endedAt) + gapMs;
    // Assignments are in time order, so no later one can join those dropped.
    candidates = candidates.filter(
      ({ endedAt }) => Date.parse(endedAt) >= fromMs,
    );
    const earliest = findEarliestIncident(candidates, summary.sensor, toMs);
    const incident = joinOrOpenIncident(summary, earliest, context);
    candidates = [...candidates.filter(other => other !== earliest), incident];
    incidents.set(incident.id, incident);
    const alertId = createId();
    alerts.push({
      id: alertId,
      eventId,
      incidentId: incident.id,
      sensor: summary.sensor,
      occurredAt: summary.startedAt,
      violationCount: summary.violationCount,
      worstEventId: summary.worstEventId,
      worstExcess: summary.worstExcess,
    });
    violationsByAlertId.set(alertId, assignment.violations);
    openedAlerts.push({ alertId, isAudible: incident.alertCount === 1 });
  }

  const changedIncidentIds = new Set(alerts.map(alert => alert.incidentId));
  return {
    alerts,
    incidents: Array.from(incidents.values()).filter(({ id }) =>
      changedIncidentIds.has(id),
    ),
    openedAlerts,
    violationsByAlertId,
  };
}

function findEarliestIncident(
  incidents: readonly IncidentRecord[],
  sensor: Sensor,
  latestStartMs: number,
): IncidentRecord | undefined {
  const [earliest] = incidents
    .filter(
      incident =>
        incident.sensor === sensor &&
        Date.parse(incident.startedAt) <= latestStartMs,
    )
    .sort(
      (left, right) => Date.parse(left.startedAt) - Date.parse(right.startedAt),
    );
  return earliest;
}

/** Returns the incident of the new alert whose violations are `summary`. */
function joinOrOpenIncident(
  summary: ViolationSummary,
  earliest: IncidentRecord | undefined,
  { nowMs, createId }: GroupingContext,
): IncidentRecord {
  const lastAlertAt = toTimestamp(nowMs);
  if (!earliest)
    return { id: createId(), alertCount: 1, lastAlertAt, ...summary };
  return {
    id: earliest.id,
    alertCount: earliest.alertCount + 1,
    lastAlertAt,
    ...mergeSummaries(earliest, summary),
  };
}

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

export interface OpenedAlert {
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
  return addIncidentGap(
    Math.min(...timesMs),
    Math.max(...timesMs),
    loggingIntervalS,
  );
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

  for (const assignment of assignments) {
    const { storedAlert, eventId, summary } = assignment;
    if (storedAlert) continue;
    const incident = joinOrOpenIncident(summary, incidents.values(), context);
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

/** Returns the incident of the new alert whose violations are `summary`. */
function joinOrOpenIncident(
  summary: ViolationSummary,
  incidents: Iterable<IncidentRecord>,
  { loggingIntervalS, nowMs, createId }: GroupingContext,
): IncidentRecord {
  const { from, to } = addIncidentGap(
    Date.parse(summary.startedAt),
    Date.parse(summary.endedAt),
    loggingIntervalS,
  );
  const [earliest] = Array.from(incidents)
    .filter(
      ({ sensor, startedAt, endedAt }) =>
        sensor === summary.sensor && endedAt >= from && startedAt <= to,
    )
    .sort(
      (left, right) => Date.parse(left.startedAt) - Date.parse(right.startedAt),
    );

  const lastAlertAt = toTimestamp(nowMs);
  if (!earliest)
    return { ...summary, id: createId(), alertCount: 1, lastAlertAt };
  return {
    ...mergeSummaries(earliest, summary),
    id: earliest.id,
    alertCount: earliest.alertCount + 1,
    lastAlertAt,
  };
}

/** Widens a period by the longest gap that one incident can contain. */
function addIncidentGap(
  startMs: number,
  endMs: number,
  loggingIntervalS: number,
) {
  const gapMs = getIncidentGapMs(loggingIntervalS);
  return { from: toTimestamp(startMs - gapMs), to: toTimestamp(endMs + gapMs) };
}

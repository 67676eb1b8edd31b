import { type Sensor, SENSORS } from '../schemas/sensor';
import { MINUTE_MS } from '../time';
import type { AlertRecord, Violation, ViolationSummary } from './types';
import { mergeSummaries, summarizeViolation } from './violationSummary';

const ALERT_WINDOW_MS = 15 * MINUTE_MS;

/** An alert's first violation, on which its window is centred. */
interface AlertWindow {
  eventId: string;
  centreMs: number;
  /** Null for an alert that this batch opens. */
  storedAlert: AlertRecord | null;
}

/**
 * Windows by sensor and 15 min bucket. The centres of one sensor's windows are
 * over 15 min apart, so a bucket holds at most one.
 */
type WindowIndex = Map<number, AlertWindow>;

/** The violations of one batch that belong to one alert. */
interface AlertAssignment extends AlertWindow {
  violations: Violation[];
  summary: ViolationSummary;
}

/** Returns one assignment per affected alert, in time order. */
export function assignToAlerts(
  violations: readonly Violation[],
  storedAlerts: readonly AlertRecord[],
  nowMs: number,
): AlertAssignment[] {
  const windows = indexWindows(storedAlerts);
  const sortedViolations = violations
    .map(violation => {
      const summary = summarizeViolation(violation, nowMs);
      return { violation, timeMs: Date.parse(summary.startedAt), summary };
    })
    .sort((left, right) => left.timeMs - right.timeMs);

  const assignments = new Map<AlertWindow, AlertAssignment>();
  for (const { violation, timeMs, summary } of sortedViolations) {
    let alertWindow = findEarliestWindow(windows, summary.sensor, timeMs);
    if (!alertWindow) {
      alertWindow = {
        eventId: violation.id,
        centreMs: timeMs,
        storedAlert: null,
      };
      windows.set(getBucketKey(summary.sensor, timeMs), alertWindow);
    }
    const assignment = assignments.get(alertWindow);
    if (assignment) {
      assignment.violations.push(violation);
      assignment.summary = mergeSummaries(assignment.summary, summary);
    } else {
      assignments.set(alertWindow, {
        violations: [violation],
        summary,
        ...alertWindow,
      });
    }
  }
  return Array.from(assignments.values());
}

function indexWindows(storedAlerts: readonly AlertRecord[]): WindowIndex {
  const windows: WindowIndex = new Map();
  for (const storedAlert of storedAlerts) {
    const { eventId, sensor, occurredAt } = storedAlert;
    const centreMs = Date.parse(occurredAt);
    windows.set(getBucketKey(sensor, centreMs), {
      eventId,
      centreMs,
      storedAlert,
    });
  }
  return windows;
}

function findEarliestWindow(
  windows: WindowIndex,
  sensor: Sensor,
  timeMs: number,
): AlertWindow | undefined {
  return [-ALERT_WINDOW_MS, 0, ALERT_WINDOW_MS]
    .map(offsetMs => windows.get(getBucketKey(sensor, timeMs + offsetMs)))
    .find(
      candidate =>
        candidate && Math.abs(candidate.centreMs - timeMs) <= ALERT_WINDOW_MS,
    );
}

function getBucketKey(sensor: Sensor, timeMs: number): number {
  const bucketIndex = Math.floor(timeMs / ALERT_WINDOW_MS);
  return bucketIndex * SENSORS.length + SENSORS.indexOf(sensor);
}

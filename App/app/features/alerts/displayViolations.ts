import {
  describeMeasurement,
  describePosition,
  pickConditionEvent,
  type Timestamp,
} from '@haulfinch/data';

import type { EventTarget } from '@app/features/events/eventTarget';
import type { AppThunk } from '@app/redux/types';
import { formatDateTime } from '@app/utils/timeText';

import { displayNotification } from './displayNotification';

export interface ViolationReport extends EventTarget {
  deviceId: string;
  tagName: string;
  /** Starts the body: "Outside the limits". */
  statusText: string;
  startedAt: Timestamp;
  isUpdate: boolean;
}

/** A tag has one notification, whether this phone or the server reports it. */
export function displayViolations(
  reports: ViolationReport[],
): AppThunk<Promise<void>> {
  return async dispatch => {
    for (const report of pickReportPerTag(reports)) {
      await dispatch(displayNotification(toNotificationContent(report)));
    }
  };
}

function pickReportPerTag(reports: ViolationReport[]) {
  const reportsByTagId = new Map<string, ViolationReport>();
  for (const report of reports) {
    const other = reportsByTagId.get(report.tagId);
    if (!other || hasPrecedence(report, other))
      reportsByTagId.set(report.tagId, report);
  }
  return reportsByTagId.values();
}

/** Prefers a report that is not an update, and then the worse event. */
function hasPrecedence(report: ViolationReport, other: ViolationReport) {
  if (report.isUpdate !== other.isUpdate) return !report.isUpdate;
  return pickConditionEvent(other.event, report.event) === report.event;
}

function toNotificationContent(report: ViolationReport) {
  const { tagId, event } = report;
  const timeText = event.hasInvalidClock
    ? '(tag clock wrong)'
    : `since ${formatDateTime(report.startedAt)}`;
  return {
    id: report.deviceId,
    title: `${report.tagName} — ${describeMeasurement(event)}`,
    body: `${report.statusText} ${timeText} · ${describePosition(event)}`,
    isUpdate: report.isUpdate,
    payload: JSON.stringify({ tagId, event } satisfies EventTarget),
  };
}

import { MINUTE_MS } from '@haulfinch/data';

const REPORT_INTERVAL_MS = 5 * MINUTE_MS;

/** A tag that has not been reported for this long counts as newly discovered. */
export const REPORT_EXPIRY_MS = 2 * REPORT_INTERVAL_MS;

export interface ReportHistory {
  /** The last queued sighting of each tag, by `deviceId`. */
  reports: Record<string, { reportedAtMs: number; hasFix: boolean }>;
  periodicRoundAtMs: number;
}

interface RoundPlan<Candidate> {
  isPeriodic: boolean;
  /** Reported with or without a position. */
  dueTags: Candidate[];
  /** Last reported without a position, and reported again only with one. */
  tagsWithoutFix: Candidate[];
}

/**
 * A newly discovered tag is reported at once. It then joins the first periodic
 * round that is at least 5 min later, so all tags come to share one upload.
 */
export function planRound<Candidate extends { deviceId: string }>(
  tagsInRange: readonly Candidate[],
  { reports, periodicRoundAtMs }: ReportHistory,
  nowMs: number,
): RoundPlan<Candidate> {
  const isPeriodic = nowMs - periodicRoundAtMs >= REPORT_INTERVAL_MS;
  const minAgeMs = isPeriodic ? REPORT_INTERVAL_MS : REPORT_EXPIRY_MS;
  const dueTags: Candidate[] = [];
  const tagsWithoutFix: Candidate[] = [];
  for (const tag of tagsInRange) {
    const report = reports[tag.deviceId];
    if (!report || nowMs - report.reportedAtMs >= minAgeMs) {
      dueTags.push(tag);
    } else if (!report.hasFix) {
      tagsWithoutFix.push(tag);
    }
  }
  return { isPeriodic, dueTags, tagsWithoutFix };
}

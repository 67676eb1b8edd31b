import type { Alert, Incident } from '../schemas/alert';
import type { Measurement } from '../schemas/event';

export type Violation = Measurement & { id: string };

/** The violation with the largest excess over its threshold. */
export interface WorstViolation {
  worstEventId: string;
  worstExcess: number;
}

/** The totals of one or more violations of one sensor. */
export type ViolationSummary = WorstViolation &
  Pick<
    Incident,
    | 'sensor'
    | 'startedAt'
    | 'endedAt'
    | 'violationCount'
    | 'lowestValue'
    | 'highestValue'
  >;

/** The fields of a stored alert that grouping reads and writes. */
export type AlertRecord = WorstViolation &
  Pick<
    Alert,
    'id' | 'eventId' | 'incidentId' | 'sensor' | 'occurredAt' | 'violationCount'
  >;

/** The fields of a stored incident that grouping reads and writes. */
export type IncidentRecord = ViolationSummary &
  Pick<Incident, 'id' | 'alertCount' | 'lastAlertAt'>;

export * from './groupViolations';
export * from './incidentRules';
export * from './notifications';
export type { AlertRecord, IncidentRecord } from './types';
export { getGroupingTime } from './violationSummary';

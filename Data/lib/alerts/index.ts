export * from './groupViolations';
export type { AlertRecord, IncidentRecord } from './types';

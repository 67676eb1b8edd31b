import {
  type EvaluatedEvent,
  getIncidentGapMs,
  getThresholdExcess,
  isEscalation,
  SENSORS,
  type Tag,
} from '@haulfinch/data';

import type { AppThunk } from '@app/redux/types';

import { displayViolations, type ViolationReport } from './displayViolations';
import {
  type LocalIncident,
  localIncidentUpdated,
  selectLocalIncident,
} from './incidentsSlice';

/** Works offline, so that the user beside the tag can act before the upload. */
export function notifyOfOwnReadOut(
  tag: Tag,
  violations: EvaluatedEvent[],
): AppThunk<Promise<void>> {
  return dispatch => {
    const reports = SENSORS.flatMap(sensor => {
      const events = violations.filter(event => event.sensor === sensor);
      return events.length > 0 ? dispatch(updateIncident(tag, events)) : [];
    });
    return dispatch(displayViolations(reports));
  };
}

/** Automatic read-outs repeat all night, so a continuing excursion stays silent. */
function updateIncident(
  tag: Tag,
  events: EvaluatedEvent[],
): AppThunk<ViolationReport> {
  return (dispatch, getState) => {
    const batch = summarizeViolations(tag.deviceId, events);
    const worstEvent = events.reduce((worst, event) =>
      getThresholdExcess(event) > getThresholdExcess(worst) ? event : worst,
    );
    const known = selectLocalIncident(getState(), tag.deviceId, batch.sensor);
    const isUpdate =
      known !== undefined &&
      tag.condition === 'violation' &&
      continuesWithoutGap(known, events, tag) &&
      !events.some(event => isEscalation(event, known));

    // An update keeps the extremes that sounded, so a slow rise still escalates.
    const incident = isUpdate ? { ...known, endedAt: batch.endedAt } : batch;
    dispatch(localIncidentUpdated(incident));
    return {
      tagId: tag.id,
      deviceId: tag.deviceId,
      tagName: tag.name,
      event: worstEvent,
      statusText: 'Outside the limits',
      startedAt: incident.startedAt,
      isUpdate,
    };
  };
}

function continuesWithoutGap(
  known: LocalIncident,
  events: EvaluatedEvent[],
  tag: Tag,
): boolean {
  const maxGapMs = getIncidentGapMs(tag.loggingIntervalS);
  return events.every(({ occurredAt }, index) => {
    const previousAt = events[index - 1]?.occurredAt ?? known.endedAt;
    return (
      Math.abs(Date.parse(occurredAt) - Date.parse(previousAt)) <= maxGapMs
    );
  });
}

/** `events` are one sensor's, oldest first. */
function summarizeViolations(
  deviceId: string,
  events: EvaluatedEvent[],
): LocalIncident {
  return events
    .map(({ sensor, value, occurredAt }) => ({
      deviceId,
      sensor,
      startedAt: occurredAt,
      endedAt: occurredAt,
      lowestValue: value,
      highestValue: value,
    }))
    .reduce((incident, next) => ({
      ...incident,
      endedAt: next.endedAt,
      lowestValue: Math.min(incident.lowestValue, next.lowestValue),
      highestValue: Math.max(incident.highestValue, next.highestValue),
    }));
}

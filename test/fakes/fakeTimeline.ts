import {
  getThresholdExcess,
  isWithinPositionWindow,
  MAX_PATH_POINT_COUNT,
  MAX_VIOLATION_PIN_COUNT,
  type Position,
  SENSOR_RANGES,
  type SensorEvent,
  type TimelineEntry,
  type TimelineQuery,
  type TimeRange,
  type Track,
} from '@haulfinch/data';

import type { FakeOrganisation } from './FakeOrganisation';

type PositionedEvent = SensorEvent & Position;

/** Newest first. The fake keeps no history of conditions and configurations. */
export function listTimelineEntries(
  organisation: FakeOrganisation,
  tagId: string,
  { from, to, excludesOrdinaryEvents }: Partial<TimelineQuery>,
): TimelineEntry[] {
  const entries: TimelineEntry[] = [];
  for (const event of organisation.listEvents(tagId)) {
    if (excludesOrdinaryEvents && !event.isViolation) continue;
    const { id, occurredAt } = event;
    entries.push({ kind: 'event', id, occurredAt, event });
  }
  for (const fix of organisation.listFixes(tagId)) {
    entries.push({ kind: 'fix', id: fix.id, occurredAt: fix.recordedAt, fix });
  }
  return entries
    .filter(
      ({ occurredAt }) =>
        (!from || occurredAt >= from) && (!to || occurredAt <= to),
    )
    .sort(
      (left, right) =>
        Date.parse(right.occurredAt) - Date.parse(left.occurredAt),
    );
}

export function getTrack(
  organisation: FakeOrganisation,
  tagId: string,
  range: TimeRange,
): Track {
  const entries = listTimelineEntries(organisation, tagId, range).reverse();
  const fixTimesMs = entries
    .filter(entry => entry.kind === 'fix')
    .map(entry => Date.parse(entry.occurredAt));
  const path: Position[] = [];
  const violations: PositionedEvent[] = [];
  for (const entry of entries) {
    if (entry.kind === 'fix') path.push(entry.fix);
    if (entry.kind !== 'event' || !hasPosition(entry.event)) continue;
    const { event } = entry;
    if (event.isViolation) violations.push(event);
    const hasFix = fixTimesMs.some(timeMs =>
      isWithinPositionWindow(event.occurredAt, timeMs),
    );
    if (!hasFix && !isSamePosition(event, path.at(-1))) path.push(event);
  }
  return { path: samplePath(path), violations: selectPins(violations) };
}

function samplePath(path: Position[]): Position[] {
  const sampledIndexes = Array.from(
    { length: MAX_PATH_POINT_COUNT },
    (_, index) =>
      Math.floor((index * (path.length - 1)) / (MAX_PATH_POINT_COUNT - 1)),
  );
  return path
    .filter((_, index) => sampledIndexes.includes(index))
    .map(({ lat, lng }) => ({ lat, lng }));
}

function selectPins(violations: PositionedEvent[]): PositionedEvent[] {
  return violations
    .sort((left, right) => getSeverity(right) - getSeverity(left))
    .filter(
      (event, _, sorted) =>
        event === sorted.find(other => isSamePosition(event, other)),
    )
    .slice(0, MAX_VIOLATION_PIN_COUNT);
}

function getSeverity(event: SensorEvent): number {
  const { min, max } = SENSOR_RANGES[event.sensor];
  return getThresholdExcess(event) / (max - min);
}

function hasPosition(event: SensorEvent): event is PositionedEvent {
  return event.lat !== null;
}

function isSamePosition(left: Position, right?: Position): boolean {
  return left.lat === right?.lat && left.lng === right.lng;
}

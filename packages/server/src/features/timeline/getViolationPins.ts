import { type NotNull, sql } from 'kysely';

import {
  MAX_VIOLATION_PIN_COUNT,
  SENSOR_RANGES,
  SENSORS,
  type Tag,
  type TimeRange,
  type Track,
} from '@haulfinch/data';

import type { Queryable } from '../../database/createDatabase';
import { isWithinRange } from '../../database/isWithinRange';

const RANGE_WIDTHS = SENSORS.map(
  sensor => SENSOR_RANGES[sensor].max - SENSOR_RANGES[sensor].min,
);

/**
 * Orders by the excess as a share of the sensor's range, so that lux compare
 * with degrees. As a logarithm, because a quotient's underflow is an SQL error.
 */
const SEVERITY = sql<number>`
  ln(greatest(value - threshold_max, threshold_min - value))
  - ln((${RANGE_WIDTHS}::float8[])[array_position(${SENSORS}::sensor[], sensor)])`;

/** The worst violation of each position, worst first. */
export function getViolationPins(
  database: Queryable,
  { orgId, id: tagId }: Tag,
  range: TimeRange,
): Promise<Track['violations']> {
  const worstByPosition = database
    .selectFrom('events')
    .distinctOn(['lat', 'lng'])
    .select(['id', SEVERITY.as('severity')])
    .where(({ and }) => and({ orgId, tagId }))
    // `and` would write IS TRUE, which no partial index matches.
    .where('isViolation', '=', true)
    .where('lat', 'is not', null)
    .where(isWithinRange('occurredAt', range))
    .orderBy('lat')
    .orderBy('lng')
    .orderBy('severity', 'desc')
    .orderBy('id');
  const pins = database
    .selectFrom(worstByPosition.as('worst'))
    .selectAll()
    .orderBy('severity', 'desc')
    .orderBy('id')
    .limit(MAX_VIOLATION_PIN_COUNT);

  return database
    .selectFrom(pins.as('pins'))
    .innerJoin('events', 'events.id', 'pins.id')
    .selectAll('events')
    .orderBy('pins.severity', 'desc')
    .orderBy('pins.id')
    .$narrowType<{ lat: NotNull; lng: NotNull }>()
    .execute();
}

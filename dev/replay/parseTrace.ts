import { parse } from 'csv-parse/sync';

import { parseTypedNumber, SENSOR_RANGES, SENSORS } from '@haulfinch/data';

import type { FakeTagEvent } from '../fakes/bluetooth';

export type TraceRow = Omit<FakeTagEvent, 'seq'>;

const COLUMNS = ['ts', 'sensor', 'value'];
const MAX_TS = 2 ** 32 - 1;

/** Parses a `ts,sensor,value` CSV, which may use semicolons or tabs instead. */
export function parseTrace(text: string): TraceRow[] {
  const rows = parse<TraceRow, Record<string, string>>(text, {
    bom: true,
    columns: parseHeader,
    delimiter: /[,;\t]/.exec(text)?.[0],
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    trim: true,
    on_record: (record, { lines }) => parseRow(record, lines),
  });
  if (rows.length === 0) throw new Error('the trace has no rows');
  return rows.sort((left, right) => left.ts - right.ts);
}

function parseHeader(header: string[]): string[] {
  const names = header.map(name => name.toLowerCase());
  if (COLUMNS.every(column => names.includes(column))) return names;
  throw new Error(
    `the first line must name the columns ${COLUMNS.join(', ')}, received ${JSON.stringify(header.join(','))}`,
  );
}

function parseRow(
  { ts = '', sensor: sensorName = '', value = '' }: Record<string, string>,
  lineNumber: number,
): TraceRow {
  function createError(requirement: string, received: string) {
    return new Error(
      `line ${lineNumber}: ${requirement}, received "${received}"`,
    );
  }

  if (!/^\d+$/.test(ts) || Number(ts) > MAX_TS) {
    throw createError('ts must be a Unix time in whole seconds', ts);
  }
  const sensor = SENSORS.find(
    name => name.toLowerCase() === sensorName.toLowerCase(),
  );
  if (!sensor) {
    throw createError(
      `sensor must be one of ${SENSORS.join(', ')}`,
      sensorName,
    );
  }
  const number = parseTypedNumber(value, SENSOR_RANGES[sensor].max);
  if (!number.isValid) throw createError(`value: ${number.message}`, value);
  if (number.value === undefined) throw createError('value is required', value);

  return { ts: Number(ts), sensor, value: number.value };
}

import { expect, test } from 'vitest';

import { parseTrace } from './parseTrace';

test.each([
  ['commas', 'ts,sensor,value\n1718000000,tempC,9.2\n'],
  ['mixed line ends', 'ts,sensor,value\r\n\n1718000000,tempC,9.2\n,,\n'],
  ['semicolons and a decimal comma', 'ts;sensor;value\n1718000000;tempC;9,2'],
  [
    'a BOM, CRLF and empty rows',
    '\uFEFFts,sensor,value\r\n,,\r\n1718000000,tempC,9.2\r\n\r\n',
  ],
  [
    'other case, order and spacing',
    'Value, TS, Sensor\n 9.2 , 1718000000, TEMPC',
  ],
])('parses a trace with %s', (_description, text) => {
  expect(parseTrace(text)).toEqual([
    { ts: 1718000000, sensor: 'tempC', value: 9.2 },
  ]);
});

test.each([
  ['1718000000000,tempC,5', 'line 2: ts must be a Unix time in whole seconds'],
  ['1718000000,pressure,5', 'line 2: sensor must be one of'],
  ['1718000000,tempC,', 'line 2: value is required'],
  ['1718000000,tempC,9,2', 'on line 2'],
])('names the line of the invalid row %s', (row, expectedMessage) => {
  expect(() => parseTrace(`ts,sensor,value\n${row}`)).toThrow(expectedMessage);
});

test('rejects a trace without a header', () => {
  expect(() => parseTrace('1718000000,tempC,9.2')).toThrow(
    'the first line must name the columns ts, sensor, value',
  );
});

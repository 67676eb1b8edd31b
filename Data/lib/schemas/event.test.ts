import { expect, it } from 'vitest';

import { buildEventInput } from '../../../test/support/builders';
import { eventInputSchema } from './event';

it.each([
  ["a value outside the sensor's range", { value: 120 }],
  ['tagSeq 0', { tagSeq: 0 }],
  ['the highest 32-bit tagSeq', { tagSeq: 4_294_967_295 }],
  ['latitude 0 and longitude 0', { lat: 0, lng: 0 }],
  ['a null position', { lat: null, lng: null }],
])('accepts %s', (_title, fields) => {
  expect(eventInputSchema.parse(buildEventInput(fields))).toMatchObject(fields);
});

it.each([
  ['tagSeq', -1],
  ['tagSeq', 1.5],
  ['tagSeq', 4_294_967_296],
  ['sensor', 'pressure'],
  ['value', NaN],
  ['value', Infinity],
  ['value', '9.2'],
])('rejects %s %o', (field, value) => {
  const result = eventInputSchema.safeParse(
    buildEventInput({ [field]: value }),
  );

  expect(result.error.issues).toMatchObject([{ path: [field] }]);
});

it.each([{ lat: 0 }, { lng: 0 }])('rejects the partial position %j', fields => {
  const result = eventInputSchema.safeParse(buildEventInput(fields));

  expect(result.error.issues).toMatchObject([
    { message: 'lat and lng must be given together' },
  ]);
});

import { expect, it } from 'vitest';

import { phonePositionSchema } from './location';

const position = {
  lat: 53.55,
  lng: 9.99,
  accuracyM: 12,
  recordedAt: '2024-06-10T08:00:00.000Z',
};

it.each([
  { lat: 0, lng: 0 },
  { lat: 90, lng: 180 },
  { lat: -90, lng: -180 },
  { accuracyM: 0 },
])('accepts %j', fields => {
  expect(phonePositionSchema.parse({ ...position, ...fields })).toMatchObject(
    fields,
  );
});

it.each([
  { lat: 90.1 },
  { lat: -90.1 },
  { lng: 180.1 },
  { lng: -180.1 },
  { accuracyM: -1 },
])('rejects %j', fields => {
  expect(
    phonePositionSchema.safeParse({ ...position, ...fields }).success,
  ).toBe(false);
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildEventInput } from '../../../test/support/builders';
import { eventInputSchema } from '../schemas/event';
import {
  parseBatch,
  uploadEventsBodySchema,
  uploadFixesBodySchema,
} from './batches';

describe.each([
  ['events', uploadEventsBodySchema],
  ['fixes', uploadFixesBodySchema],
])('a batch of %s', (field, schema) => {
  it('accepts 1,000 items without validating them', () => {
    expect(schema.safeParse({ [field]: Array(1000).fill(null) }).success).toBe(
      true,
    );
  });

  it('rejects 1,001 items', () => {
    expect(schema.safeParse({ [field]: Array(1001).fill(null) }).success).toBe(
      false,
    );
  });
});

describe('parseBatch', () => {
  const items = [
    buildEventInput({ tagSeq: 1 }),
    buildEventInput({ tagSeq: 2, lat: 53.55 }),
    buildEventInput({ tagSeq: 3 }),
  ];

  it('accepts the valid items around an invalid one', () => {
    expect(parseBatch(eventInputSchema, items).accepted).toMatchObject([
      { tagSeq: 1 },
      { tagSeq: 3 },
    ]);
  });

  it('reports the index, field and cause of an invalid item', () => {
    expect(parseBatch(eventInputSchema, items).rejected).toEqual([
      { index: 1, message: 'lat: lat and lng must be given together' },
    ]);
  });

  it('accepts or rejects an event with any JSON value in a field', () => {
    const fieldArbitrary = fc.constantFrom(
      'tagSeq',
      'sensor',
      'value',
      'occurredAt',
      'lat',
    );

    fc.assert(
      fc.property(fieldArbitrary, fc.jsonValue(), (field, value) => {
        const { accepted, rejected } = parseBatch(eventInputSchema, [
          buildEventInput({ [field]: value }),
        ]);

        expect(accepted.length + rejected.length).toBe(1);
      }),
      { seed: 1 },
    );
  });
});

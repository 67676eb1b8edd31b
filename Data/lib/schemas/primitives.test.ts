import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  countSchema,
  emailSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from './primitives';

describe('nameSchema', () => {
  it('trims before it counts', () => {
    expect(nameSchema.parse(` ${'a'.repeat(40)} `)).toBe('a'.repeat(40));
  });

  it('counts code points, not code units', () => {
    expect(nameSchema.parse('🚚'.repeat(40))).toBe('🚚'.repeat(40));
  });

  it.each([
    ['an empty name', '', 'Enter a name'],
    ['only spaces', '   ', 'Enter a name'],
    ['only zero-width spaces', '\u200b \u200b', 'Enter a name'],
    ['41 characters', 'a'.repeat(41), 'Use at most 40 characters'],
    ['NUL', 'a\0b', 'Remove the invisible or damaged characters'],
    [
      'a lone surrogate',
      'a\ud83d',
      'Remove the invisible or damaged characters',
    ],
    ['a line break', 'a\nb', 'Use one line of plain text'],
  ])('rejects %s', (_title, name, message) => {
    expect(nameSchema.safeParse(name).error.issues[0].message).toBe(message);
  });
});

describe('emailSchema', () => {
  it('ignores case and outer spaces', () => {
    expect(emailSchema.parse(' Driver+1@Example.COM ')).toBe(
      'driver+1@example.com',
    );
  });

  it.each([
    '',
    'driver',
    'a@example.com,b@example.com',
    'a@example.com\nb',
    'a\0@example.com',
  ])('rejects %j', email => {
    expect(emailSchema.safeParse(email).success).toBe(false);
  });

  it('rejects an address of 255 characters', () => {
    expect(
      emailSchema.safeParse('@example.com'.padStart(255, 'a')).success,
    ).toBe(false);
  });
});

describe('timestampSchema', () => {
  it.each([
    '2024-06-10T08:00:00Z',
    '2024-06-10T20:00:00+12:00',
    '2024-06-10T08:00:00.000400Z',
    '2024-06-10T08:00:00.000Z',
    '2024-06-10T10:00:00.000+02:00',
  ])('normalises %s to UTC with milliseconds', text => {
    expect(timestampSchema.parse(text)).toBe('2024-06-10T08:00:00.000Z');
  });

  it.each([
    '2024-06-10T08:00:00',
    '2024-02-30T08:00:00Z',
    '1969-12-31T23:59:59Z',
    '9999-12-31T23:59:59-12:00',
    'yesterday',
    1718000000,
  ])('rejects %j', value => {
    expect(timestampSchema.safeParse(value).success).toBe(false);
  });

  it('accepts every time that a 32-bit tag clock can report', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 2 ** 32 - 1 }), epochS => {
        const timestamp = new Date(epochS * 1000).toISOString();

        expect(timestampSchema.parse(timestamp)).toBe(timestamp);
      }),
      { seed: 1 },
    );
  });
});

describe('countSchema', () => {
  it.each([0, 2_147_483_647])('accepts %d', count => {
    expect(countSchema.parse(count)).toBe(count);
  });

  it.each([-1, 1.5, 2_147_483_648])('rejects %d', count => {
    expect(countSchema.safeParse(count).success).toBe(false);
  });
});

describe('idSchema', () => {
  it('normalises a UUID to lower case', () => {
    expect(idSchema.parse('0190A1B2-0000-7000-8000-00000000000F')).toBe(
      '0190a1b2-0000-7000-8000-00000000000f',
    );
  });

  it('rejects text that is not a UUID', () => {
    expect(idSchema.safeParse('42').success).toBe(false);
  });
});

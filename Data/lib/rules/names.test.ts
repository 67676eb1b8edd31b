import { describe, expect, it } from 'vitest';

import { appendNameSuffix, getNameKey } from './names';

describe('getNameKey', () => {
  it.each([
    ['Reefer 7', ' REEFER  7 '],
    ['Reefer 7', 'Ｒｅｅｆｅｒ\u00a0７'],
    ['Caf\u00e9', 'Cafe\u0301'],
    ['Straße', 'STRASSE'],
    ['Straße', 'STRAẞE'],
    ['οδός', 'ΟΔΌΣ'],
  ])('gives %j and %j the same key', (left, right) => {
    expect(getNameKey(left)).toBe(getNameKey(right));
  });

  it.each([
    ['Reefer 7', 'Reefer 8'],
    ['Café', 'Cafe'],
  ])('gives %j and %j different keys', (left, right) => {
    expect(getNameKey(left)).not.toBe(getNameKey(right));
  });
});

describe('appendNameSuffix', () => {
  it('separates the suffix with a space', () => {
    expect(appendNameSuffix('Reefer 7', '2B7E')).toBe('Reefer 7 2B7E');
  });

  it('truncates the result to 40 code points without splitting one', () => {
    expect(appendNameSuffix('🚚'.repeat(40), '2B7E')).toBe(
      `${'🚚'.repeat(35)} 2B7E`,
    );
  });

  it('leaves one space when it truncates after a space', () => {
    expect(appendNameSuffix(`${'a'.repeat(34)} north`, '2B7E')).toBe(
      `${'a'.repeat(34)} 2B7E`,
    );
  });
});

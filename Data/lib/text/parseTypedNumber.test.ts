import { expect, test } from 'vitest';

import { parseTypedNumber } from './parseTypedNumber';

test.each([
  ['2.5', 2.5],
  ['2,5', 2.5],
  [',5', 0.5],
  ['8.', 8],
  ['  8 ', 8],
  ['+8', 8],
  ['-25', -25],
  ['−18', -18],
  ['– 18', -18],
  ['-0', 0],
  ['10 000', 10_000],
  ['0,125', 0.125],
])('parses %j as %d', (text, value) => {
  expect(parseTypedNumber(text, 100_000)).toEqual({ isValid: true, value });
});

test('parses blank text as no value', () => {
  expect(parseTypedNumber('  ', 85)).toEqual({ isValid: true });
});

test.each(['-', 'abc', '1e3', '2,5,1', '2 5', '0x10'])('rejects %j', text => {
  expect(parseTypedNumber(text, 85)).toEqual({
    isValid: false,
    message: 'enter a number, like 8 or 2.5',
  });
});

test.each(['1,000', '1.000'])('names both meanings of %j', text => {
  expect(parseTypedNumber(text, 100_000)).toEqual({
    isValid: false,
    message: `${text} could mean 1000 or 1: type one of these`,
  });
});

test('parses three decimals when thousands would exceed maxValue', () => {
  expect(parseTypedNumber('2,500', 85)).toEqual({ isValid: true, value: 2.5 });
});

import { expect, test } from 'vitest';

import { joinUnits } from './joinUnits';

test('replaces the space before each unit with U+00A0', () => {
  expect(joinUnits('9.2 °C, above 8 °C for 15 min')).toBe(
    '9.2\u00A0°C, above 8\u00A0°C for 15\u00A0min',
  );
});

test('keeps the space before a word that starts like a unit', () => {
  expect(joinUnits('Pallet 7 grapes')).toBe('Pallet 7 grapes');
});

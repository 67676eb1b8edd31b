import { expect, test } from 'vitest';

import { MARK_SVG } from '@app/components/BrandMark/markSvg';

import { readAppFile } from './projectFiles';

test('`npm run icons` has run since mark.svg changed', () => {
  expect(MARK_SVG).toBe(
    readAppFile('app/components/BrandMark/mark.svg').trim(),
  );
});

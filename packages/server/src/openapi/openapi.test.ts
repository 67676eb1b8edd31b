import { expect, test } from 'vitest';

import storedDocument from '../../../../docs/openapi.json';
import { createOpenApiDocument } from './createOpenApiDocument';

const document = await createOpenApiDocument();

test('docs/openapi.json is current', () => {
  expect(storedDocument, 'Run `npm run openapi`').toEqual(document);
});

test('every operation has an operationId and a summary', () => {
  const operations = Object.values(document.paths).flatMap(Object.values);

  expect(
    operations.filter(({ operationId, summary }) => !operationId || !summary),
  ).toEqual([]);
});

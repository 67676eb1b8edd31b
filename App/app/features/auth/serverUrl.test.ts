import { expect, test } from 'vitest';

import { createServerUrlSchema } from './serverUrl';

const releaseSchema = createServerUrlSchema({ allowsCleartext: false });

test.each([
  ['tags.example.com', 'https://tags.example.com'],
  [' HTTPS://Tags.Example.com:443/ ', 'https://tags.example.com'],
  ['example.com:8443/Haulfinch/', 'https://example.com:8443/Haulfinch'],
])('normalises %j', (text, expectedUrl) => {
  expect(releaseSchema.parse(text)).toBe(expectedUrl);
});

test.each(['', 'two words', 'ftp://example.com', 'name@example.com'])(
  'rejects %j',
  text => {
    expect(() => releaseSchema.parse(text)).toThrow('Enter an address like');
  },
);

test('rejects HTTP in a release build', () => {
  expect(() => releaseSchema.parse('http://example.com')).toThrow(
    'must start with https://',
  );
});

test('accepts HTTP in a development build', () => {
  const schema = createServerUrlSchema({ allowsCleartext: true });

  expect(schema.parse('http://localhost:3000')).toBe('http://localhost:3000');
});

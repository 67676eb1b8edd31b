import fc from 'fast-check';

import type { EncodedRequest } from './sendRequest';

const CONTENT_TYPES = [
  null,
  '',
  ';',
  'text/plain',
  'application/json',
  'application/json; charset=utf-16',
  'application/x-www-form-urlencoded',
  'multipart/form-data',
  'multipart/form-data; boundary=',
  'multipart/form-data; boundary=other',
];

const BODIES = [
  '',
  'null',
  '1e999',
  '\ufeff{}',
  '{"__proto__":{"role":"manager"}}',
  '['.repeat(50_000) + ']'.repeat(50_000),
];

const URL_FRAGMENTS = [
  '%',
  '%00',
  '%ff',
  '%ed%a0%80',
  '&limit=1&limit=2',
  '&__proto__=1',
  'a'.repeat(2000),
];

type Corruption =
  | { kind: 'contentType'; contentType: string | null }
  | { kind: 'url'; text: string; index: number }
  | { kind: 'body'; text: string }
  | { kind: 'truncation'; index: number }
  | { kind: 'byte'; byte: number; index: number };

const index = fc.noBias(fc.nat());

export const corruptionArbitrary: fc.Arbitrary<Corruption> = fc.oneof(
  fc.record({
    kind: fc.constant('contentType'),
    contentType: fc.constantFrom(...CONTENT_TYPES),
  }),
  fc.record({
    kind: fc.constant('url'),
    text: fc.constantFrom(...URL_FRAGMENTS),
    index,
  }),
  fc.record({ kind: fc.constant('body'), text: fc.constantFrom(...BODIES) }),
  fc.record({ kind: fc.constant('truncation'), index }),
  fc.record({ kind: fc.constant('byte'), byte: fc.nat(255), index }),
);

/** Damages the encoding of a valid request. */
export function applyCorruption(
  request: EncodedRequest,
  corruption: Corruption,
): EncodedRequest {
  if (corruption.kind === 'contentType') {
    return { ...request, contentType: corruption.contentType };
  }
  if (corruption.kind === 'url') {
    const { path } = request;
    // After the leading slash, so that the origin stays the test server's.
    const offset = 1 + (corruption.index % path.length);
    return {
      ...request,
      path: path.slice(0, offset) + corruption.text + path.slice(offset),
    };
  }
  // fetch cannot send a GET request with a body.
  if (request.method === 'GET') return request;
  if (corruption.kind === 'body') {
    return {
      ...request,
      contentType: request.contentType ?? 'application/json',
      body: Buffer.from(corruption.text),
    };
  }

  const body = Buffer.from(request.body ?? '{}');
  const offset = corruption.index % body.length;
  if (corruption.kind === 'truncation') {
    return { ...request, body: body.subarray(0, offset) };
  }
  body[offset] = corruption.byte;
  return { ...request, body };
}

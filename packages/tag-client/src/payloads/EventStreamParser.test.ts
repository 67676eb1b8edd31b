import fc from 'fast-check';
import { expect, test } from 'vitest';

import { SENSORS, timestampSchema } from '@haulfinch/data';

import { EventStreamParser } from './EventStreamParser';

const EVENT_57 = '{"seq":57,"sensor":"tempC","value":9.2,"ts":1718000000}';
const EVENT_58 = '{"seq":58,"sensor":"shockG","value":3,"ts":1718000060}';

function parseChunks(...chunks) {
  const parser = new EventStreamParser();
  const events = chunks.flatMap(chunk => [
    ...parser.parseChunk(Buffer.from(chunk)),
  ]);
  const { hasEnded, errorCount } = parser;
  return {
    events,
    seqs: events.map(event => event.tagSeq),
    hasEnded,
    errorCount,
  };
}

test('parses an event that spans notifications', () => {
  const { events } = parseChunks(
    '{"seq":57,"sensor":"',
    'tempC","value":9.2,"',
    'ts":1718000000}',
  );

  expect(events).toEqual([
    {
      tagSeq: 57,
      sensor: 'tempC',
      value: 9.2,
      occurredAt: '2024-06-10T06:13:20.000Z',
    },
  ]);
});

test('parses several objects in one notification', () => {
  const result = parseChunks(`${EVENT_57}${EVENT_58}\n{"end":true}`);

  expect(result).toMatchObject({
    seqs: [57, 58],
    hasEnded: true,
    errorCount: 0,
  });
});

const eventTexts = fc
  .array(
    fc.record({
      sensor: fc.constantFrom(...SENSORS),
      value: fc.integer().map(value => value / 10),
      ts: fc.nat(),
      note: fc.string({ unit: fc.constantFrom('{', '}', '"', '\\', '°', 'a') }),
    }),
  )
  .map(events => events.map((event, seq) => JSON.stringify({ seq, ...event })));
const chunkLengths = fc.array(fc.integer({ min: 1, max: 244 }), {
  minLength: 1,
});

/** Cycles through `lengths`, and can split a multi-byte character. */
function splitStream(text, lengths) {
  const bytes = Buffer.from(text);
  const chunks = [];
  for (let offset = 0; offset < bytes.length; offset += chunks.at(-1).length) {
    const length = lengths[chunks.length % lengths.length];
    chunks.push(bytes.subarray(offset, offset + length));
  }
  return chunks;
}

test('parses any split of a stream to the same events', () => {
  const property = fc.property(eventTexts, chunkLengths, (texts, lengths) => {
    const chunks = splitStream(`${texts.join('')}{"end":true}`, lengths);

    expect(parseChunks(...chunks)).toEqual({
      events: parseChunks(...texts).events,
      seqs: [...texts.keys()],
      hasEnded: true,
      errorCount: 0,
    });
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('parses any split of a stream that lost bytes to the same result', () => {
  const property = fc.property(
    eventTexts,
    chunkLengths,
    fc.nat(),
    (texts, lengths, lossIndex) => {
      const text = `${texts.join('')}{"end":true}`;
      const offset = lossIndex % text.length;
      const corruptText = text.slice(0, offset) + text.slice(offset + 20);

      expect(parseChunks(...splitStream(corruptText, lengths))).toEqual(
        parseChunks(corruptText),
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('ignores unknown fields that contain braces', () => {
  const result = parseChunks(
    '{"seq":1,"raw":{"unit":"°}"},"sensor":"tempC","value":1,"ts":0}',
  );

  expect(result).toMatchObject({ seqs: [1], errorCount: 0 });
});

test('removes 32-bit float noise from a value', () => {
  const { events } = parseChunks(
    '{"seq":1,"sensor":"tempC","value":8.100000381469727,"ts":0}',
  );

  expect(events[0].value).toBe(8.1);
});

test.each([
  [-5, '1970-01-01T00:00:00.000Z'],
  [1e18, '9999-12-31T00:00:00.000Z'],
])('clamps ts %d to a time that the API accepts', (ts, expected) => {
  const { events } = parseChunks(
    `{"seq":1,"sensor":"tempC","value":1,"ts":${ts}}`,
  );

  expect(timestampSchema.parse(events[0].occurredAt)).toBe(expected);
});

test.each([
  ['a truncated event', '{"seq":56,"sensor":"'],
  ['an event without its start', 'ts":1718000000}'],
  ['an unknown sensor', '{"seq":56,"sensor":"co2","value":1,"ts":0}'],
])('counts an error and resumes after %s', (_title, corruptText) => {
  const result = parseChunks(corruptText, EVENT_57);

  expect(result).toMatchObject({ seqs: [57], errorCount: 1 });
});

test('ignores a repeated notification', () => {
  expect(parseChunks(EVENT_57, EVENT_57)).toMatchObject({
    seqs: [57],
    errorCount: 0,
  });
});

test('counts a descending seq as an error', () => {
  expect(parseChunks(EVENT_58, EVENT_57)).toMatchObject({
    seqs: [58],
    errorCount: 1,
  });
});

test('keeps the events that follow a seq that is too high', () => {
  const corruptEvent = EVENT_57.replace('57', '9000');

  expect(parseChunks(corruptEvent, EVENT_57, EVENT_58)).toMatchObject({
    seqs: [9000, 57, 58],
    errorCount: 1,
  });
});

test('throws after 1 kB without a complete object', () => {
  expect(() => parseChunks('x'.repeat(1025))).toThrow(
    'no complete object in 1024 bytes',
  );
});

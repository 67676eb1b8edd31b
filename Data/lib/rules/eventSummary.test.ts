import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildMeasurement, buildTag } from '../../../test/support/builders';
import { toTimestamp } from '../time';
import { applyEventSummary, summarizeEvents } from './eventSummary';

const STORED = '2024-06-10T07:00:00.000Z';
const LATER = '2024-06-10T09:00:00.000Z';

function buildSummary(events) {
  return summarizeEvents(
    events.map(event => ({ sequenceEpoch: 0, ...buildMeasurement(event) })),
  );
}

describe('summarizeEvents', () => {
  it('returns null for an empty batch', () => {
    expect(summarizeEvents([])).toBeNull();
  });

  it('merges unordered tagSeq values into ranges', () => {
    const summary = buildSummary([{ tagSeq: 5 }, { tagSeq: 1 }, { tagSeq: 2 }]);

    expect(summary.seqRanges).toEqual([
      [1, 2],
      [5, 5],
    ]);
  });

  it('takes the time of the highest tagSeq, not the latest time', () => {
    const summary = buildSummary([
      { tagSeq: 2, occurredAt: STORED },
      { tagSeq: 1, occurredAt: LATER },
    ]);

    expect(summary.highestSeqOccurredAt).toBe(STORED);
  });

  it('keeps the measurement of the largest violation', () => {
    const summary = buildSummary([
      { tagSeq: 1, value: 9.2 },
      { tagSeq: 2, value: 8.5 },
    ]);

    expect(summary.conditionEvent).toEqual(buildMeasurement({ value: 9.2 }));
  });
});

describe('applyEventSummary', () => {
  const tag = buildTag({
    storedSeqRanges: [
      [1, 3],
      [5, 6],
    ],
    highestSeqOccurredAt: STORED,
  });

  it.each([
    [5, 'ok'],
    [7.4, 'warning'],
    [8, 'warning'],
    [9.2, 'violation'],
  ])(
    'after a value of %d with 2…8 sets the condition to %s',
    (value, expected) => {
      const summary = buildSummary([{ tagSeq: 1, value }]);

      expect(applyEventSummary(buildTag(), summary).condition).toBe(expected);
    },
  );

  it('records the time of a new highest tagSeq', () => {
    const summary = buildSummary([{ tagSeq: 7, occurredAt: LATER }]);

    expect(applyEventSummary(tag, summary).highestSeqOccurredAt).toBe(LATER);
  });

  it('fills a gap without changing highestSeqOccurredAt', () => {
    expect(applyEventSummary(tag, buildSummary([{ tagSeq: 4 }]))).toMatchObject(
      { storedSeqRanges: [[1, 6]], highestSeqOccurredAt: STORED },
    );
  });

  it('restarts the ranges in a new sequenceEpoch', () => {
    const summary = buildSummary([
      { tagSeq: 6, sequenceEpoch: 1, occurredAt: LATER },
    ]);

    expect(applyEventSummary(tag, summary)).toMatchObject({
      sequenceEpoch: 1,
      storedSeqRanges: [[6, 6]],
      highestSeqOccurredAt: LATER,
    });
  });

  it('takes only the condition from a batch of an older sequenceEpoch', () => {
    const resetTag = buildTag({ sequenceEpoch: 1, storedSeqRanges: [[1, 2]] });
    const summary = buildSummary([{ tagSeq: 90, value: 9.2 }]);

    expect(applyEventSummary(resetTag, summary)).toMatchObject({
      sequenceEpoch: 1,
      storedSeqRanges: [[1, 2]],
      condition: 'violation',
    });
  });

  it('keeps only the 200 highest ranges', () => {
    const events = Array.from({ length: 300 }, (_, index) => ({
      tagSeq: 2 * index,
    }));

    const { storedSeqRanges } = applyEventSummary(
      buildTag(),
      buildSummary(events),
    );

    expect(storedSeqRanges).toHaveLength(200);
    expect(storedSeqRanges.at(-1)).toEqual([598, 598]);
  });

  it('is idempotent for every batch that was already applied', () => {
    const eventArbitrary = fc.record({
      tagSeq: fc.nat(50),
      sensor: fc.constantFrom('tempC', 'shockG'),
      value: fc.nat(16),
      occurredAt: fc.nat().map(toTimestamp),
    });
    const summaryArbitrary = fc
      .array(eventArbitrary, { minLength: 1 })
      .map(buildSummary);

    fc.assert(
      fc.property(fc.array(summaryArbitrary, { minLength: 1 }), summaries => {
        const updatedTag = summaries.reduce(applyEventSummary, buildTag());

        for (const summary of summaries) {
          expect(applyEventSummary(updatedTag, summary)).toEqual(updatedTag);
        }
      }),
      { seed: 1 },
    );
  });
});

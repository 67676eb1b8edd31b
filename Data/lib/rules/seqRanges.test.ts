import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  containsSeq,
  countMissingEvents,
  getHighestSeq,
  mergeSeqRanges,
} from './seqRanges';

describe('mergeSeqRanges', () => {
  it.each([
    ['an adjacent', [6, 7], [1, 7]],
    ['an overlapping', [4, 9], [1, 9]],
    ['a contained', [2, 3], [1, 5]],
  ])('merges %s range with 1…5', (_title, range, expected) => {
    expect(mergeSeqRanges([range, [1, 5]])).toEqual([expected]);
  });

  it('sorts numerically and keeps a gap of one', () => {
    expect(
      mergeSeqRanges([
        [10, 12],
        [2, 8],
      ]),
    ).toEqual([
      [2, 8],
      [10, 12],
    ]);
  });

  it('does not mutate its input', () => {
    const range = [1, 2];

    mergeSeqRanges([range, [3, 4]]);

    expect(range).toEqual([1, 2]);
  });
});

describe('containsSeq', () => {
  it('finds exactly the tagSeq values that were merged', () => {
    const allSeqs = Array.from({ length: 30 }, (_, index) => index);

    fc.assert(
      fc.property(fc.shuffledSubarray(allSeqs), storedSeqs => {
        const ranges = mergeSeqRanges(storedSeqs.map(seq => [seq, seq]));

        const foundSeqs = allSeqs.filter(seq => containsSeq(ranges, seq));

        expect(new Set(foundSeqs)).toEqual(new Set(storedSeqs));
      }),
      { seed: 1 },
    );
  });
});

describe('getHighestSeq', () => {
  it.each([
    [[], null],
    [[[0, 0]], 0],
    [
      [
        [1, 3],
        [8, 9],
      ],
      9,
    ],
  ])('for %j returns %s', (ranges, expected) => {
    expect(getHighestSeq(ranges)).toBe(expected);
  });
});

describe('countMissingEvents', () => {
  it('sums the gaps', () => {
    expect(
      countMissingEvents([
        [1, 3],
        [6, 9],
        [20, 25],
      ]),
    ).toBe(12);
  });

  it('does not count the events before the first stored one', () => {
    expect(countMissingEvents([[57, 60]])).toBe(0);
  });
});

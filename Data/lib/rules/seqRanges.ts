import type { SeqRange } from '../schemas/tag';

/** Returns the union of `ranges` as sorted ranges that do not touch. */
export function mergeSeqRanges(ranges: readonly SeqRange[]): SeqRange[] {
  const sortedRanges = [...ranges].sort((left, right) => left[0] - right[0]);
  const mergedRanges: SeqRange[] = [];
  for (const [first, last] of sortedRanges) {
    const previous = mergedRanges.at(-1);
    if (previous && first <= previous[1] + 1) {
      previous[1] = Math.max(previous[1], last);
    } else {
      mergedRanges.push([first, last]);
    }
  }
  return mergedRanges;
}

export function containsSeq(
  ranges: readonly SeqRange[],
  tagSeq: number,
): boolean {
  return ranges.some(range => range[0] <= tagSeq && tagSeq <= range[1]);
}

export function getHighestSeq(ranges: readonly SeqRange[]): number | null {
  return ranges.at(-1)?.[1] ?? null;
}

/** Counts the events in the gaps between merged `ranges`. */
export function countMissingEvents(ranges: readonly SeqRange[]): number {
  let missingCount = 0;
  ranges.forEach(([first], index) => {
    const previous = ranges[index - 1];
    if (previous) missingCount += first - previous[1] - 1;
  });
  return missingCount;
}

import { type ChartPoint, type Measurement, MINUTE_MS } from '@haulfinch/data';

const MIN_VALUE_PADDING = 0.5;
const VALUE_PADDING_RATIO = 0.12;
/** A shorter axis gets ticks under a minute apart, whose labels repeat. */
const MIN_TIME_PADDING_MS = 2 * MINUTE_MS;
const TIME_PADDING_RATIO = 0.03;

type Range = [number, number];

/** Covers every point and both thresholds, so that no peak is cut off. */
export function getChartDomain(
  points: readonly ChartPoint[],
  { thresholdMin, thresholdMax }: Measurement,
): { x: Range; y: Range } {
  const timesMs = points.map(point => Date.parse(point.occurredAt));
  const values = [
    ...points.map(point => point.value),
    thresholdMin,
    thresholdMax,
  ];
  return {
    x: getPaddedRange(timesMs, TIME_PADDING_RATIO, MIN_TIME_PADDING_MS),
    y: getPaddedRange(
      values.filter(value => value !== null),
      VALUE_PADDING_RATIO,
      MIN_VALUE_PADDING,
    ),
  };
}

function getPaddedRange(
  values: number[],
  paddingRatio: number,
  minPadding: number,
): Range {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const padding = Math.max((highest - lowest) * paddingRatio, minPadding);
  return [lowest - padding, highest + padding];
}

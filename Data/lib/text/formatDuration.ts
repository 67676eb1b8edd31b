const DURATION_UNITS = [
  { symbol: 'd', lengthS: 86_400 },
  { symbol: 'h', lengthS: 3600 },
  { symbol: 'min', lengthS: 60 },
  { symbol: 's', lengthS: 1 },
];

/** Formats `durationS` in its largest unit and the next one: "2 h 5 min". */
export function formatDuration(durationS: number): string {
  const units = DURATION_UNITS.filter(({ lengthS }) => lengthS <= durationS);
  const parts: string[] = [];
  let remainderS = durationS;
  for (const { symbol, lengthS } of units.slice(0, 2)) {
    const unitCount = Math.floor(remainderS / lengthS);
    if (unitCount > 0) parts.push(`${unitCount} ${symbol}`);
    remainderS %= lengthS;
  }
  return parts.join(' ') || '0 s';
}
